import { Redirect, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { withNext } from '@/platform/session/next-path';
import { useSession } from '@/platform/session/session';

export function RequireSignIn({ children }: { children: ReactNode }) {
  const { userId, leftOnPurpose } = useSession();
  if (userId) return children;
  return leftOnPurpose ? <Redirect href="/sign-in" /> : <SignInAndReturn />;
}

function SignInAndReturn() {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const params = Object.entries(useGlobalSearchParams<Record<string, string>>());
  const query = new URLSearchParams(params.filter(([name]) => !segments.includes(`[${name}]`))).toString();
  // Held from the first render, since the address changes as the redirect happens.
  const [here] = useState(query ? `${pathname}?${query}` : pathname);
  return <Redirect href={withNext('/sign-in', here)} />;
}

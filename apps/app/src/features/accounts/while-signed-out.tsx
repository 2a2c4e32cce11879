import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useNextPath } from '@/platform/session/next-path';
import { useUserId } from '@/platform/session/session';

/** Gives way, as soon as someone is signed in, to the link that they had opened. */
export function WhileSignedOut({ children }: { children: ReactNode }) {
  const next = useNextPath();
  return useUserId() ? <Redirect href={next} /> : children;
}

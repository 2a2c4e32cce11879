import { home } from '@rollbook/contract/home';
import { communityPath } from '@rollbook/contract/links';
import { formatMoney } from '@rollbook/contract/money';
import type { Operation, Output } from '@rollbook/contract/operation';
import { useLocalSearchParams } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { Column, QueryView, ScreenSkeleton, StatusBarInk, Theme, useWidth } from '@/ui';
import { useRead } from './api/use-read';
import { CurrentSlug } from './api/viewpoint';

const Visit = createContext<Output<typeof home.visit> | null>(null);

/** Loads the community that the address names, and puts its children in its colours. */
export function InCommunity({ children }: { children: ReactNode }) {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  return (
    <CurrentSlug key={slug} value={slug}>
      <LoadVisit>{children}</LoadVisit>
    </CurrentSlug>
  );
}

function LoadVisit({ children }: { children: ReactNode }) {
  const visit = useRead(home.visit, {});
  if (!visit.data && !visit.problem) return <ScreenSkeleton />;
  if (!visit.data) {
    return (
      <Column role="main" grow justify="center" background="surface">
        <QueryView query={visit}>{() => null}</QueryView>
        <StatusBarInk />
      </Column>
    );
  }
  return (
    <Visit value={visit.data}>
      <Theme brandColor={visit.data.community.brandColor}>{children}</Theme>
    </Visit>
  );
}

export function useCommunity() {
  const visit = use(Visit);
  if (!visit) throw new Error('This screen is outside any community');
  return {
    ...visit,
    /** Whether the server's access rule for an operation admits this user. */
    can: (operation: Pick<Operation, 'id'>) => visit.can.includes(operation.id),
    money: (amount: number) => formatMoney(amount, visit.community.currency),
    path: (...parts: string[]) => communityPath(visit.community.slug, ...parts),
  };
}

/** The `back` of a screen that the sidebar lists, and that narrower widths reach from Home or from the Admin Hub. */
export function useBackTo(menu: 'home' | 'admin') {
  const { path } = useCommunity();
  const width = useWidth();
  if (menu === 'home') return width === 'narrow' ? path() : undefined;
  return width === 'wide' ? undefined : path('admin');
}

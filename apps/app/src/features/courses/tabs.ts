import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAddressState } from '@/platform/use-address-state';

interface Tab<Subject> {
  /** `?tab=` with this opens it. */
  value: string;
  label: string;
  show: (subject: Subject) => ReactNode;
  /** Its content fills the screen and scrolls itself. */
  fill?: boolean;
}

/** What features on higher floors add to a course's screen. */
export interface Extras<Subject> {
  tabs?: Tab<Subject>[];
  panels?: (subject: Subject) => ReactNode;
}

const Address = z.object({ tab: z.string().optional() });

/** The tab that the address names, and props for `Tabs`. */
export function useTabs<Subject>(first: Tab<Subject>, ...others: Tab<Subject>[]) {
  const [{ tab }, change] = useAddressState(Address);
  const current = others.find(({ value }) => value === tab) ?? first;
  const bar = {
    tabs: [first, ...others],
    value: current.value,
    onChange: (value: string) => change({ tab: value }),
  };
  return { current, bar };
}

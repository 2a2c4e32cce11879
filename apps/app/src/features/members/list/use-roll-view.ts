import { MemberFilter } from '@rollbook/contract/members';
import { RollView } from '@rollbook/contract/roll';
import { useAddressState } from '@/platform/use-address-state';

const blank = ({ shape }: { shape: object }) =>
  Object.fromEntries(Object.keys(shape).map((key) => [key, undefined]));

/** The same for two views that show the same. */
export const spellView = (view: RollView) =>
  RollView.keyof()
    .options.map((key) => String(view[key] ?? ''))
    .join('\n');

/** The list's filter, order and columns, which live in the address. */
export function useRollView() {
  const [view, change] = useAddressState(RollView);
  const filter = MemberFilter.parse(view);
  return {
    view,
    filter,
    isFiltered: spellView(filter) !== spellView({}),
    change,
    show: (other: RollView) => change({ ...blank(RollView), ...other }),
    clearFilter: () => change(blank(MemberFilter)),
  };
}

export type ViewState = ReturnType<typeof useRollView>;

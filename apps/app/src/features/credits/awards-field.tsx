import { credits, IN_ALL, type Awards } from '@rollbook/contract/credits';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Columns, DecimalField, Labelled, type ControlProps } from '@/ui';

/** Hours for each kind of credit. It shows nothing in a community that has no kinds. */
export function AwardsField({
  value,
  onChange,
  withTotal,
  ...labelling
}: ControlProps<Awards> & { withTotal?: boolean }) {
  const own = useRead(credits.scheme, {}, { enabled: useCommunity().can(credits.scheme) }).data?.kinds ?? [];
  const kinds = withTotal ? [{ id: IN_ALL, name: 'In all' }, ...own] : own;
  const hoursOf = (id: string) => value?.find(({ kindId }) => kindId === id)?.hours;
  const change = (changedId: string, typed: number | null | undefined) =>
    onChange(
      kinds.flatMap(({ id }) => {
        const hours = (id === changedId ? typed : hoursOf(id)) ?? 0;
        return hours === 0 ? [] : { kindId: id, hours };
      }),
    );
  return (
    own.length > 0 && (
      <Labelled {...labelling}>
        <Columns minWidth={140}>
          {kinds.map(({ id, name }) => (
            <DecimalField
              key={id}
              label={name}
              unit="hours"
              value={hoursOf(id) ?? 0}
              onChange={(hours) => change(id, hours)}
            />
          ))}
        </Columns>
      </Labelled>
    )
  );
}

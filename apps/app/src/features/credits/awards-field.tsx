import { credits, IN_ALL, type Awards } from '@rollbook/contract/credits';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Button, Columns, DecimalField, Labelled, Row, type ControlProps } from '@/ui';

/** Hours for each kind of credit. Where there are no kinds, it shows only to those who can add one. */
export function AwardsField({
  value,
  onChange,
  withTotal,
  ...labelling
}: ControlProps<Awards> & { withTotal?: boolean }) {
  const { can, path } = useCommunity();
  const scheme = useRead(credits.scheme, {}, { enabled: can(credits.scheme) }).data;
  const own = scheme?.kinds ?? [];
  if (scheme?.kinds.length === 0 && can(credits.createKind)) {
    return (
      <Labelled {...labelling}>
        <Row>
          <Button label="Set up credits, such as CPD" href={path('admin', 'credits', 'requirements')} />
        </Row>
      </Labelled>
    );
  }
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

import {
  communications,
  DeliveryFilter,
  DeliveryState,
  type Communication,
} from '@rollbook/contract/announcements';
import { CHANNELS, type Channel } from '@rollbook/contract/channels';
import { describePerson } from '@/features/members/words';
import { useList } from '@/platform/api';
import { ExportButton } from '@/platform/export-button';
import { useAddressState } from '@/platform/use-address-state';
import {
  Card,
  Column,
  Columns,
  dotted,
  ListRow,
  Progress,
  QueryView,
  Row,
  RowsCard,
  SearchField,
  Sheet,
  ShowMore,
  StatusPill,
  Text,
  Touchable,
  Button,
} from '@/ui';
import { RESULTS } from './words';

const Opened = DeliveryFilter.extend({ channel: DeliveryFilter.shape.channel.unwrap().optional() });

/** Each channel's counts. A count opens the people behind it. */
export function Deliveries({ id, byChannel, recipients, status }: Communication) {
  const [{ channel: opened, ...filter }, open] = useAddressState(Opened);
  return (
    <>
      <Columns minWidth={236}>
        {byChannel.map(({ channel, counts }) => {
          const { label } = CHANNELS[channel];
          const shown = DeliveryState.options.filter(
            (state) => counts[state] > 0 || !['queued', 'delivered'].includes(state),
          );
          return (
            <Card key={channel} padding={8} gap={0}>
              <Row paddingX={8}>
                <Text weight="semibold" grow>
                  {label}
                </Text>
                <Button
                  kind="quiet"
                  label="See all"
                  aria-label={`${label}: see all`}
                  onPress={() => open({ channel })}
                />
              </Row>
              <Row wrap>
                {shown.map((state) => (
                  <Touchable
                    key={state}
                    aria-label={`${label}: ${counts[state].toLocaleString()} ${RESULTS[state].label.toLowerCase()}`}
                    onPress={() => open({ channel, state })}
                    style={{ flexGrow: 1 }}
                  >
                    <Column padding={8} gap={4}>
                      <Text variant="caption">{RESULTS[state].label}</Text>
                      <Text
                        variant="heading"
                        color={state === 'failed' && counts.failed > 0 ? 'bad' : 'text'}
                      >
                        {counts[state].toLocaleString()}
                      </Text>
                    </Column>
                  </Touchable>
                ))}
              </Row>
              {status === 'sending' && (
                <Column padding={8}>
                  <Progress label={label} share={recipients && 1 - counts.queued / recipients} />
                </Column>
              )}
            </Card>
          );
        })}
      </Columns>
      {opened && (
        <Sheet
          title={dotted(CHANNELS[opened].label, filter.state && RESULTS[filter.state].label)}
          onClose={() => open({ channel: undefined, state: undefined, q: undefined })}
        >
          <Row gap={8}>
            <Column grow>
              <SearchField label="Search by name" value={filter.q} onChange={(q) => open({ q })} />
            </Column>
            <ExportButton
              operation={communications.exportDeliveries}
              filter={{ id, channel: opened, ...filter }}
              name="Deliveries"
            />
          </Row>
          <Recipients id={id} channel={opened} {...filter} />
        </Sheet>
      )}
    </>
  );
}

function Recipients(filter: { id: string; channel: Channel; state?: DeliveryState; q?: string }) {
  const list = useList(communications.deliveries, filter, { save: false });
  return (
    <QueryView query={list} empty={<Text color="muted">Nobody is in this list.</Text>}>
      {(deliveries) => (
        <>
          <RowsCard>
            {deliveries.map(({ person, state, reason, tries }) => (
              <ListRow key={person.id} person={person} trailing={<StatusPill {...RESULTS[state]} />}>
                <Text variant="small" color="muted">
                  {dotted(reason ?? describePerson(person), tries > 1 && `Tried ${tries} times`)}
                </Text>
              </ListRow>
            ))}
          </RowsCard>
          <ShowMore list={list} />
        </>
      )}
    </QueryView>
  );
}

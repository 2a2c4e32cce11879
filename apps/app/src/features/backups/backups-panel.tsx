import { backups } from '@rollbook/contract/backups';
import type { Output } from '@rollbook/contract/operation';
import Cloud from 'lucide-react-native/icons/cloud';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useRead, useWrite } from '@/platform/api';
import {
  Banner,
  Button,
  Card,
  Details,
  dotted,
  formatInstant,
  formatSize,
  ListRow,
  QueryView,
  Row,
  RowsCard,
  Section,
  SheetButton,
  Skeleton,
  Text,
} from '@/ui';
import { RestoreBanner } from './restore-banner';

type Status = Output<typeof backups.status>;

const POLL_MS = 2000;
const REASONS = { nightly: 'Nightly', asked: 'On request', upgrade: 'Before an upgrade' };
const PLACES = {
  folder: { icon: HardDrive, words: 'on the server' },
  bucket: { icon: Cloud, words: 'off-site' },
};

export function BackupsPanel() {
  const status = useRead(backups.status, {}, { save: false });
  return (
    <>
      {status.data?.restore && <RestoreBanner {...status.data.restore} />}
      <Section title="Backups">
        <QueryView query={status} skeleton={<Skeleton blocks={[160]} />}>
          {(data) => <Summary {...data} />}
        </QueryView>
      </Section>
    </>
  );
}

function Summary({ lastAt, nextAt, isRunning, failure, copies, warnings, can }: Status) {
  useRead(backups.status, {}, { save: false, enabled: isRunning, refetchInterval: POLL_MS });
  const { run, busy, disabledBecause } = useWrite(backups.take, { refreshes: [backups.status] });
  const counts = Object.entries(PLACES).map(([place, { words }]) => {
    const count = copies.filter((copy) => copy.place === place).length;
    return count > 0 && `${count} ${words}`;
  });
  return (
    <Card>
      <Details
        items={[
          { label: 'Last backup', value: lastAt ? formatInstant(lastAt) : 'None yet' },
          { label: 'Next', value: nextAt && formatInstant(nextAt) },
          { label: 'Copies kept', value: dotted(...counts) },
        ]}
      />
      {failure && <Banner tone="bad" title="The last try failed" text={failure} />}
      {warnings.map(({ text, isGrave }) => (
        <Banner key={text} tone={isGrave ? 'bad' : 'warn'} text={text} />
      ))}
      {(can.backUp || copies.length > 0) && (
        <Row wrap gap={8}>
          {can.backUp && (
            <Button
              label={isRunning ? 'Backing up…' : 'Back up now'}
              busy={busy || isRunning}
              disabledBecause={disabledBecause}
              onPress={() => run({})}
            />
          )}
          {copies.length > 0 && (
            <SheetButton kind="quiet" label="See the copies" title="Copies kept">
              {() => <Copies copies={copies} />}
            </SheetButton>
          )}
        </Row>
      )}
    </Card>
  );
}

function Copies({ copies }: Pick<Status, 'copies'>) {
  return (
    <>
      <Text color="muted">
        Sizes leave out the uploads, which the copies share. To go back to one, stop the server and run
        “rollbook restore”.
      </Text>
      <RowsCard>
        {copies.map(({ name, place, reason, takenAt, sizeBytes, isEncrypted }) => (
          <ListRow
            key={name}
            icon={PLACES[place].icon}
            title={formatInstant(takenAt)}
            subtitle={dotted(
              `${REASONS[reason]}, ${PLACES[place].words}`,
              formatSize(sizeBytes),
              isEncrypted && 'Encrypted',
            )}
          />
        ))}
      </RowsCard>
    </>
  );
}

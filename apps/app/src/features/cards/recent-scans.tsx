import { cards } from '@rollbook/contract/cards';
import SquareX from 'lucide-react-native/icons/square-x';
import { useList } from '@/platform/api';
import {
  Avatar,
  dotted,
  formatWhen,
  Icon,
  ListRow,
  QueryView,
  RowsCard,
  Section,
  ShowMore,
  StatusPill,
  Text,
} from '@/ui';
import { FINDINGS, TONES } from './words';

export function RecentScans() {
  const list = useList(cards.scans, { limit: 8 });
  return (
    <Section title="Recent scans">
      <QueryView query={list} empty={<Text color="muted">Every check is logged here.</Text>}>
        {(scans) => (
          <RowsCard>
            {scans.map(({ id, member, method, finding, result, scannedBy, at }) => (
              <ListRow
                key={id}
                leading={
                  member ? (
                    <Avatar name={member.name} picture={member.photo} size={32} />
                  ) : (
                    <Icon icon={SquareX} size={32} />
                  )
                }
                title={member?.name ?? 'Not recognised'}
                subtitle={dotted(
                  formatWhen(at),
                  `${method === 'code' ? 'scanned' : 'typed'} by ${scannedBy}`,
                )}
              >
                <StatusPill label={FINDINGS[finding].stamp} tone={TONES[result]} />
              </ListRow>
            ))}
          </RowsCard>
        )}
      </QueryView>
      <ShowMore list={list} />
    </Section>
  );
}

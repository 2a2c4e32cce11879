import { certificates } from '@rollbook/contract/certificates';
import { spellAwards } from '@rollbook/contract/credits';
import Award from 'lucide-react-native/icons/award';
import { useList } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { dotted, formatDay, ListRow, RowsCard, Section, ShowMore, StatusPill } from '@/ui';

/** All of mine or, with `sourceId`, the one for a course or an event. With none it shows nothing. */
export function CertificateRows({ sourceId }: { sourceId?: string }) {
  const { path } = useCommunity();
  const list = useList(certificates.mine, { sourceId, limit: 5 });
  if (!list.data?.length) return null;
  return (
    <Section title={sourceId ? 'Certificate' : 'Certificates'}>
      <RowsCard>
        {list.data.map(({ id, title, issuedOn, credits, revokedOn }) => (
          <ListRow
            key={id}
            icon={Award}
            href={path('certificates', id)}
            title={sourceId ? 'Your certificate' : title}
            subtitle={dotted(formatDay(issuedOn), spellAwards(credits))}
            trailing={revokedOn && <StatusPill label="Revoked" tone="bad" />}
          />
        ))}
      </RowsCard>
      <ShowMore list={list} />
    </Section>
  );
}

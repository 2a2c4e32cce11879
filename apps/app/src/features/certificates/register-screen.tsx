import { CertificateFilter, certificates, type Certificate } from '@rollbook/contract/certificates';
import Award from 'lucide-react-native/icons/award';
import { useList } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import { useAddressState } from '@/platform/use-address-state';
import {
  DataTable,
  dotted,
  EmptyState,
  formatDay,
  ListRow,
  Screen,
  SearchField,
  StatusPill,
  Toolbar,
  type TableColumn,
} from '@/ui';

const revoked = ({ revokedOn }: Certificate) => revokedOn && <StatusPill label="Revoked" tone="bad" />;

const COLUMNS: TableColumn<Certificate>[] = [
  { title: 'Issued to', width: 180, cell: ({ name }) => name },
  { title: 'For', width: 240, cell: ({ title }) => title },
  { title: 'On', width: 116, yields: 1, cell: ({ issuedOn }) => formatDay(issuedOn) },
  {
    title: 'Code',
    width: 160,
    isCode: true,
    cell: (certificate) => revoked(certificate) ?? certificate.code,
  },
];

export function RegisterScreen() {
  const { path } = useCommunity();
  const [filter, change] = useAddressState(CertificateFilter);
  const hrefOf = ({ id }: Certificate) => path('certificates', id);
  return (
    <Screen
      title="Certificates"
      width="full"
      fill
      back={useBackTo('admin')}
      menu={<ExportButton operation={certificates.export} filter={filter} name="Certificates" />}
    >
      <Toolbar
        search={
          <SearchField label="Search by name or code" value={filter.q} onChange={(q) => change({ q })} />
        }
      />
      <DataTable
        label="Certificates"
        list={useList(certificates.list, filter)}
        columns={COLUMNS}
        hrefOf={hrefOf}
        empty={
          <EmptyState
            icon={Award}
            title="No certificates here"
            text="Each is issued when someone completes a course or attends an event."
          />
        }
        renderItem={(one) => (
          <ListRow
            href={hrefOf(one)}
            title={one.name}
            subtitle={dotted(one.title, formatDay(one.issuedOn))}
            trailing={revoked(one)}
          />
        )}
      />
    </Screen>
  );
}

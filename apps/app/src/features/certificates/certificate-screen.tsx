import { certificates } from '@rollbook/contract/certificates';
import { spellAwards } from '@rollbook/contract/credits';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { download, open } from '@/features/files/document-actions';
import { PdfPages } from '@/features/files/pdf-pages';
import { call, useForm, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Banner,
  Button,
  Card,
  CopyLink,
  Details,
  Field,
  Form,
  formatDay,
  QueryView,
  Row,
  RowsCard,
  Screen,
  Section,
  SheetButton,
  Skeleton,
  Text,
} from '@/ui';

export function CertificateScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { path, community } = useCommunity();
  return (
    <Screen title="Certificate" back={path('me')}>
      <QueryView query={useRead(certificates.get, { id })} skeleton={<Skeleton blocks={[320, 120]} />}>
        {({ file, name, title, issuedOn, code, credits, revokedOn, reason, checkUrl, can }) => {
          const fresh = file && {
            ...file,
            sizeBytes: 0,
            renew: async () => (await call(certificates.get, { id }, community)).file ?? file,
          };
          return (
            <>
              {revokedOn ? (
                <Banner tone="bad" title={`Revoked on ${formatDay(revokedOn)}`} text={reason} />
              ) : null}
              {fresh && (
                <>
                  <Row wrap gap={8}>
                    <Button kind="primary" icon={Download} label="Download" onPress={() => download(fresh)} />
                    <Button icon={ExternalLink} label="Open" onPress={() => open(fresh)} />
                  </Row>
                  <RowsCard>
                    <PdfPages file={fresh} />
                  </RowsCard>
                </>
              )}
              <Card>
                <Details
                  items={[
                    { label: 'For', value: title, fullWidth: true },
                    { label: 'Issued to', value: name },
                    { label: 'On', value: formatDay(issuedOn) },
                    { label: 'Code', value: code, mono: true },
                    { label: 'Credits', value: spellAwards(credits) },
                  ]}
                />
              </Card>
              <Section title="Anyone can check it here">
                <CopyLink url={checkUrl} />
              </Section>
              {can.revoke && (
                <Row>
                  <SheetButton kind="danger" label="Revoke">
                    {(close) => <RevokeForm id={id} close={close} />}
                  </SheetButton>
                </Row>
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}

function RevokeForm({ id, close }: { id: string; close: () => void }) {
  const form = useForm(certificates.revoke, { initial: { id }, onDone: close });
  return (
    <Form form={form} submitLabel="Revoke the certificate" submitKind="solidDanger">
      <Text>
        Its page will say that it is revoked, and its credits are taken back. This cannot be undone.
      </Text>
      <Field label="Reason" hint="Its holder is told this." {...form.field('reason')} />
    </Form>
  );
}

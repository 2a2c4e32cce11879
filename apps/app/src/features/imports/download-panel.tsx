import { imports } from '@rollbook/contract/imports';
import Download from 'lucide-react-native/icons/download';
import { download } from '@/features/files/document-actions';
import { useWrite } from '@/platform/api';
import { Button, Card, Row, Section, Text } from '@/ui';

export function DownloadPanel() {
  const { run, ...preparing } = useWrite(imports.prepareCommunity, { refreshes: [], onDone: download });
  return (
    <Section title="Your data">
      <Card gap={12}>
        <Text variant="small" color="muted">
          One ZIP archive with the roll, the money, the courses, the posts and their files, in open formats.
          It holds no chat, no hidden profile field and no password or key.
        </Text>
        <Row>
          <Button icon={Download} label="Download everything" {...preparing} onPress={() => run({})} />
        </Row>
      </Card>
    </Section>
  );
}

import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { Button } from '../basics/button';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { toast } from '../overlays/toast';
import { RADIUS } from '../theme/tokens';

/** An address to pass on. */
export function CopyLink({ url }: { url: string }) {
  async function copy() {
    if (await setStringAsync(url)) toast('The link is copied.');
    else toast('The link could not be copied. Select it and copy it yourself.', 'bad');
  }
  return (
    <Row gap={12} padding={8} background="sunken" style={{ paddingLeft: 12, borderRadius: RADIUS.small }}>
      <Text selectable grow numberOfLines={2} variant="small" weight="mono">
        {url}
      </Text>
      <Button label="Copy link" icon={Copy} onPress={() => void copy()} />
    </Row>
  );
}

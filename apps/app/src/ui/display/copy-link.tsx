import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { Button } from '../basics/button';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { toast } from '../overlays/toast';
import { RADIUS } from '../theme/tokens';

/** An address to pass on. */
export function CopyLink({ url }: { url: string }) {
  return (
    <Row gap={12} padding={8} background="sunken" style={{ paddingLeft: 12, borderRadius: RADIUS.small }}>
      <Text selectable grow numberOfLines={2} variant="small" weight="mono">
        {url}
      </Text>
      <CopyButton what="link" text={url} />
    </Row>
  );
}

export async function copyText(what: string, text: string) {
  if (await setStringAsync(text)) toast(`The ${what} is copied.`);
  else toast(`The ${what} could not be copied. Select it and copy it yourself.`, 'bad');
}

export function CopyButton({ what, text }: { what: string; text: string }) {
  return <Button label={`Copy ${what}`} icon={Copy} onPress={() => void copyText(what, text)} />;
}

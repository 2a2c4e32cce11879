import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { ActivityIndicator } from 'react-native';
import { IconButton } from '../basics/button';
import { Icon } from '../basics/icon';
import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { RowsCard } from '../display/card';
import { ListRow } from '../display/list-row';
import { formatSize } from '../format';
import { useColors } from '../theme/theme';
import { Labelled, useControlStyle, type Labelling } from './labelled';

interface FilePickerProps extends Labelling {
  file?: { name: string; sizeBytes: number } | null;
  busy?: boolean;
  disabledBecause?: string;
  onPick: () => void;
  onOpen?: () => void;
  onRemove?: () => void;
}

/** The place for one file: an invitation to choose it, and then the file itself. */
export function FilePicker({
  file,
  busy,
  disabledBecause,
  onPick,
  onOpen,
  onRemove,
  ...labelling
}: FilePickerProps) {
  const { accent } = useColors();
  const frame = useControlStyle(labelling.error);
  return (
    <Labelled {...labelling} hint={disabledBecause ?? labelling.hint}>
      {file ? (
        <RowsCard>
          <ListRow
            icon={FileText}
            title={file.name}
            subtitle={formatSize(file.sizeBytes)}
            onPress={onOpen}
            actions={
              <IconButton
                label={`Remove ${file.name}`}
                icon={Trash}
                disabled={Boolean(disabledBecause)}
                onPress={onRemove}
              />
            }
          />
        </RowsCard>
      ) : (
        <Touchable
          aria-label={`Choose a file: ${labelling.label}`}
          aria-busy={busy}
          disabled={Boolean(disabledBecause)}
          onPress={busy ? undefined : onPick}
          style={[frame, { borderStyle: 'dashed' }]}
        >
          <Row gap={8} paddingY={24} justify="center">
            {busy ? <ActivityIndicator aria-hidden color={accent} /> : <Icon icon={Upload} color="accent" />}
            <Text variant="small" weight="semibold" color="accent">
              {busy ? 'Uploading…' : 'Choose a file'}
            </Text>
          </Row>
        </Touchable>
      )}
    </Labelled>
  );
}

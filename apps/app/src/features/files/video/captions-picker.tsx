import { VIDEO_LIMITS, videoFiles, type VideoFile } from '@rollbook/contract/video-files';
import Captions from 'lucide-react-native/icons/captions';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWrite, type PickedFile } from '@/platform/api';
import { pickFile } from '@/platform/device/pick-file';
import { FilePicker, IconButton, ListRow, RowsCard } from '@/ui';

/** Devices disagree about the type of a captions file, so the picker offers every file. */
const ANY_FILE = { mimes: ['*/*'], words: 'WebVTT (.vtt) or SRT' };

export function CaptionsPicker({ video: { id, hasCaptions } }: { video: VideoFile }) {
  const [error, setError] = useState<string>();
  const { run, ...saving } = useWrite(videoFiles.setCaptions, {
    onError: ({ message }) => setError(message),
  });

  function send({ content }: PickedFile) {
    const fits = content.size <= VIDEO_LIMITS.captionCharacters;
    setError(fits ? undefined : 'File too large (max 500 kB)');
    if (fits) void content.text().then((text) => run({ id, text }));
  }

  return hasCaptions ? (
    <RowsCard>
      <ListRow
        icon={Captions}
        title="It has captions"
        actions={
          <IconButton label="Remove the captions" icon={Trash} onPress={() => run({ id, text: null })} />
        }
      />
    </RowsCard>
  ) : (
    <FilePicker
      label="Captions"
      optional
      hint={`A ${ANY_FILE.words} file.`}
      error={error}
      {...saving}
      onPick={() => pickFile(ANY_FILE, send)}
    />
  );
}

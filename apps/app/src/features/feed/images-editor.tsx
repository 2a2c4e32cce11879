import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { PhotoChooser } from '@/features/files/photo-chooser';
import type { PickedFile } from '@/platform/api';
import { forgetFile, keepFile, keptFile } from '@/platform/device/kept-files';
import { randomId } from '@/platform/random-id';
import { Avatar, Card, Column, Field, IconButton, Row, SheetButton, toast } from '@/ui';
import type { DraftImage } from './draft';

export function AddImageButton({ onAdded }: { onAdded: (image: DraftImage) => void }) {
  function add(file: PickedFile) {
    const key = randomId();
    return keepFile(key, file).then(
      () => onAdded({ key, name: file.name, alt: '' }),
      () => toast('This device has no room to keep that image.', 'bad'),
    );
  }
  return (
    <SheetButton label="Add an image" icon={ImagePlus}>
      {(close) => <PhotoChooser shape="photo" onChosen={(file) => void add(file).then(close)} />}
    </SheetButton>
  );
}

export function ImagesEditor({
  images,
  problems,
  onChange,
}: {
  images: DraftImage[];
  problems: Record<string, string>;
  onChange: (images: DraftImage[]) => void;
}) {
  function remove(image: DraftImage) {
    onChange(images.filter((other) => other !== image));
    if (!image.uploaded) void forgetFile(image);
  }
  return images.map((image, index) => (
    <Card key={image.key} padding={12}>
      <Row gap={12} align="flex-start">
        <Thumbnail image={image} />
        <Column grow>
          <Field
            label={`Describe image ${index + 1}`}
            hint="For those who cannot see it."
            value={image.alt}
            error={problems[`images.${index}.alt`]}
            onChange={(alt) => onChange(images.map((other) => (other === image ? { ...image, alt } : other)))}
          />
        </Column>
        <IconButton label={`Remove image ${index + 1}`} icon={Trash} onPress={() => remove(image)} />
      </Row>
    </Card>
  ));
}

function Thumbnail({ image: { key, name, uploaded } }: { image: DraftImage }) {
  const [picture, setPicture] = useState(uploaded);
  useEffect(() => {
    if (name)
      void keptFile({ key, name }).then(
        (file) => file && setPicture({ id: key, url: file.uri, thumbUrl: file.uri }),
      );
  }, [key, name]);
  return <Avatar name="" picture={picture} size={64} />;
}

import { VideoFilter, videos } from '@rollbook/contract/videos';
import { router } from 'expo-router';
import { useState } from 'react';
import { VideoPicker, type UploadedVideo } from '@/features/files/video/video-picker';
import { useForm, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { useAddressState } from '@/platform/use-address-state';
import { Banner, Button, Form, NoAccess, Screen } from '@/ui';
import { VideoFields } from './video-menu';

export function NewVideoScreen() {
  const { can, path } = useCommunity();
  return (
    <Screen title="Upload a video" back={path('videos')}>
      {can(videos.publish) ? <NewVideoForm /> : <NoAccess />}
    </Screen>
  );
}

function NewVideoForm() {
  const { path } = useCommunity();
  const [{ spaceId }] = useAddressState(VideoFilter);
  const firstSpace = useRead(videos.spaces, {}).data?.items[0];
  const [fileName, setFileName] = useState('The video');
  const form = useForm(videos.publish, {
    initial: { spaceId: spaceId ?? firstSpace?.id },
    onDone: ({ id }) => router.replace(path('videos', id)),
  });
  const file = form.field('fileId');

  function take({ id, name }: UploadedVideo) {
    setFileName(name);
    file.onChange(id);
    if (!form.values.title) form.field('title').onChange(name.replace(/\.\w{2,4}$/, '').replaceAll('_', ' '));
  }

  return (
    <Form form={form} submitLabel="Publish">
      {file.value ? (
        <Banner tone="good" text={`${fileName} is uploaded.`}>
          <Button kind="quiet" label="Choose another" onPress={() => file.onChange('')} />
        </Banner>
      ) : (
        <VideoPicker label="Video" error={file.error} onUploaded={take} />
      )}
      <VideoFields field={(name) => form.field(name)} />
    </Form>
  );
}

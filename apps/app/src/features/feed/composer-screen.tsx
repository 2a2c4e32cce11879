import { feed, type Post } from '@rollbook/contract/feed';
import { useLocalSearchParams } from 'expo-router';
import { call, refresh, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { forgetFile, keptFile } from '@/platform/device/kept-files';
import { addressOf, useOutbox } from '@/platform/outbox';
import { QueryView, Screen, Skeleton } from '@/ui';
import { Composer } from './composer';
import { blankDraft, contentOf, draftOf, type DraftImage, type PostDraft } from './draft';

/** Writes a new post, changes one that is published (`?post=`), or one that is still in the outbox (`?unsent=`). */
export function ComposerScreen() {
  const { post, ...start } = useLocalSearchParams<{ post?: string; unsent?: string; spaceId?: string }>();
  return (
    <Screen title={post ? 'Edit post' : 'New post'} back={useCommunity().path('feed')}>
      {post ? <PublishedPost id={post} /> : <NewPost {...start} />}
    </Screen>
  );
}

const SKELETON = <Skeleton blocks={[44, 160]} />;

function NewPost({ unsent, spaceId }: { unsent?: string; spaceId?: string }) {
  const outbox = useOutbox<PostDraft>(feed.post);
  const item = outbox.items.find(({ id }) => id === unsent);

  const queue = (draft: PostDraft) =>
    outbox.add({
      id: item?.id,
      lane: draft.spaceId ?? '',
      args: { ...contentOf(draft), spaceId: draft.spaceId },
      attachments: draft.images.map(({ key, name, alt }) => ({
        key,
        name,
        upload: addressOf(feed.uploadImage),
        field: 'images',
        details: { alt },
      })),
      note: draft,
    });

  return (
    <QueryView query={useRead(feed.spaces, {})} skeleton={SKELETON}>
      {({ items }) => {
        const spaces = items.filter(({ can }) => can.post);
        const initial =
          item?.note ?? blankDraft(spaceId ?? (spaces.length === 1 ? spaces[0]?.id : undefined));
        return (
          <Composer
            key={item?.id}
            name={item?.id ?? 'new'}
            initial={initial}
            spaces={spaces}
            onSubmit={queue}
          />
        );
      }}
    </QueryView>
  );
}

function PublishedPost({ id }: Pick<Post, 'id'>) {
  const { slug } = useCommunity().community;

  async function upload(image: DraftImage) {
    const file = !image.uploaded && (await keptFile(image));
    return {
      alt: image.alt,
      ...(file ? await call(feed.uploadImage, { file }, { slug }) : { id: image.key }),
    };
  }

  async function save(draft: PostDraft) {
    await call(
      feed.edit,
      { ...contentOf(draft), id, images: await Promise.all(draft.images.map(upload)) },
      { slug },
    );
    await Promise.allSettled([refresh([feed.get, feed.list]), ...draft.images.map(forgetFile)]);
  }

  return (
    <QueryView query={useRead(feed.get, { id })} skeleton={SKELETON}>
      {(post) => (
        <Composer
          name={id}
          initial={draftOf(post)}
          pollIsFrozen={post.poll?.options.some(({ votes }) => votes > 0)}
          onSubmit={save}
        />
      )}
    </QueryView>
  );
}

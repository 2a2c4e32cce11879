import { feed, type Post } from '@rollbook/contract/feed';
import Link from 'lucide-react-native/icons/link';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { Reactions } from '@/features/comments/reactions';
import { AuthorLine, WrittenText } from '@/features/comments/writing';
import { blockItem, reportItem } from '@/features/moderation/menu-items';
import { patchCached, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ConfirmWrite } from '@/platform/confirm-write';
import { shareLink } from '@/platform/device/share';
import { Button, Card, CountButton, dotted, goBack, Menu, MenuButton, PictureGrid, Row } from '@/ui';
import { Poll } from './poll';

const LINES_IN_A_LIST = 8;
const isLong = ({ text }: Post) => text.length > 700 || text.split('\n').length > LINES_IN_A_LIST + 2;

/** `alone` is for the post's own screen, where it is shown whole. */
export const PostCard = memo(function PostCard({ post, alone }: { post: Post; alone?: boolean }) {
  const href = useCommunity().path('feed', post.id);
  const isCut = !alone && isLong(post);
  const menu = (
    <MenuButton label={`Options for the post by ${post.author.name}`}>
      {(close) => <PostMenu post={post} alone={alone} close={close} />}
    </MenuButton>
  );
  return (
    <Card role="article" gap={12}>
      <AuthorLine {...post} place={dotted(post.space.name, post.pinned && 'pinned')} menu={menu} />
      <WrittenText {...post} lines={isCut ? LINES_IN_A_LIST : undefined} />
      {isCut && <Button kind="quiet" label="Read the whole post" href={href} />}
      <PictureGrid pictures={post.images} />
      {post.poll && <Poll post={post} poll={post.poll} />}
      <Row align="flex-start">
        <Reactions kind="post" writing={post} />
        <CountButton label="Comments" icon={MessageSquare} count={post.commentCount} href={href} />
      </Row>
    </Card>
  );
});

function PostMenu({
  post: { id, author, pinned, can },
  alone,
  close,
}: {
  post: Post;
  alone?: boolean;
  close: () => void;
}) {
  const { path } = useCommunity();
  const pin = useWrite(feed.pin, { done: pinned ? 'The post is no longer pinned.' : 'The post is pinned.' });

  function forget() {
    patchCached(id, () => null);
    if (alone) goBack(path('feed'));
  }

  const own = [
    { label: 'Edit post', icon: Pencil, href: `${path('feed', 'write')}?post=${id}` },
    {
      label: 'Delete post',
      icon: Trash,
      opens: () => (
        <ConfirmWrite
          operation={feed.remove}
          args={{ id }}
          refreshes={[]}
          text="Its comments, reactions and votes go with it. This cannot be undone."
          label="Delete"
          done="The post is deleted."
          close={close}
          onDone={forget}
        />
      ),
    },
  ];
  return (
    <Menu
      title="Post"
      onClose={close}
      items={[
        { label: 'Share a link', icon: Link, onPress: () => shareLink(path('feed', id)) },
        can.pin && {
          label: pinned ? 'Unpin' : 'Pin to the top',
          icon: Pin,
          onPress: () => pin.run({ id, pinned: !pinned }),
        },
        ...(can.change ? own : [reportItem('post', id), blockItem(author)]),
      ]}
    />
  );
}

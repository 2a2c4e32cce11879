import type { Post } from '@rollbook/contract/feed';
import { withNames } from '@rollbook/contract/mentions';
import { memo } from 'react';
import { useCommunity } from '@/platform/community';
import { dotted, formatCount, formatWhen, ListRow, RowsCard, type Glyph } from '@/ui';

/** Posts in brief, for Home and for those that are pinned. */
export const PostRows = memo(function PostRows({ posts, icon }: { posts: Post[]; icon?: Glyph }) {
  const { path } = useCommunity();
  return (
    <RowsCard>
      {posts.map(({ id, text, mentions, images, author, space, createdAt }) => (
        <ListRow
          key={id}
          href={path('feed', id)}
          icon={icon}
          person={author}
          title={withNames(text, mentions).replace(/\s+/g, ' ') || formatCount(images.length, 'image')}
          subtitle={dotted(author.name, space.name, formatWhen(createdAt))}
        />
      ))}
    </RowsCard>
  );
});

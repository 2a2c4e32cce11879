import type { Community } from '@rollbook/contract/communities';
import type { ComponentProps } from 'react';
import { Avatar, ListRow, Theme } from '@/ui';

export function CommunityRow({
  community: { name, logo, brandColor },
  ...row
}: { community: Community } & Omit<ComponentProps<typeof ListRow>, 'title'>) {
  return (
    <ListRow
      {...row}
      title={name}
      leading={
        <Theme brandColor={brandColor}>
          <Avatar name={name} picture={logo} />
        </Theme>
      }
    />
  );
}

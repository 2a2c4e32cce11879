import type { Community as CommunityView } from '@rollbook/contract/communities';
import { presentPublicPicture } from '#features/files';
import type { Community } from '#platform';

export const presentCommunity = (community: Community): CommunityView => ({
  ...community,
  logo: community.logoId ? presentPublicPicture(community.slug, community.logoId) : null,
});

import { directory, profiles } from '@rollbook/contract/profiles';
import { keepsTheRoll, takesPart } from '#features/members';
import { anyone, isOwner, onRecord, read, signedIn, write } from '#platform';
import { audienceOf } from './access';
import { updateProfile } from './commands/update-profile';
import { getListing, setListing } from './directory/on-behalf';
import { listFilters, searchDirectory } from './directory/search';
import { getSettings, requirePublicPage, saveSettings } from './directory/settings';
import { getOwnProfile, getProfile, getPublicProfile, previewProfile } from './queries';

export const profileRoutes = [
  read(profiles.mine, onRecord, getOwnProfile),
  write(profiles.update, onRecord, (tx, changes) => updateProfile(tx, tx.actor.membership.id, changes)),
  read(profiles.preview, onRecord, previewProfile),
  read(profiles.get, signedIn, getProfile),
];

export const directoryRoutes = [
  read(directory.list, takesPart, (ctx, input) => searchDirectory(ctx, audienceOf(ctx.actor), input)),
  read(directory.filters, anyone, listFilters),
  read(directory.publicList, anyone, async (ctx, input) => {
    await requirePublicPage(ctx);
    return searchDirectory(ctx, 'visitors', input);
  }),
  read(directory.publicGet, anyone, getPublicProfile),
  read(directory.listing, keepsTheRoll, getListing),
  write(directory.setListing, keepsTheRoll, setListing),
  read(directory.settings, isOwner, getSettings),
  write(directory.saveSettings, isOwner, saveSettings),
];

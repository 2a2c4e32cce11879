import type { Feature } from '#platform';
import createProfiles from './migrations/0060-profiles';
import { profileData } from './personal-data';
import { reactions, relistProfiles } from './reactions';
import { directoryRoutes, profileRoutes } from './routes';

export const profilesFeature: Feature = {
  migrations: [createProfiles],
  routes: profileRoutes,
  jobs: [relistProfiles],
  provides: [profileData, ...reactions],
};

/** Apart from profiles, since author lines still lead to people's pages while the directory is switched off. */
export const directoryFeature: Feature = { section: 'directory', routes: directoryRoutes };

export { audienceOf, maySee } from './access';
export { updateProfile } from './commands/update-profile';
export { listingOf } from './directory/listing';
export { saveSettings as saveDirectorySettings } from './directory/settings';
export { defaultVisibility, entryRowsOf } from './entries';
export { actsForOrganization, becomeOrganization, ownOrganization } from './organizations';

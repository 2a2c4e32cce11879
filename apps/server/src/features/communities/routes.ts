import { communities, SETTINGS_TOPIC } from '@rollbook/contract/communities';
import { PICTURES } from '@rollbook/contract/files';
import { receiveFile } from '#features/files';
import { anyone, isOwner, read, signedIn, topic, write } from '#platform';
import { setLogo } from './commands/set-logo';
import { updateCommunity } from './commands/update-community';
import { searchCommunities } from './queries';

export const routes = [
  read(communities.search, anyone, searchCommunities),
  write(communities.update, isOwner, updateCommunity),
  write(communities.setLogo, isOwner, {
    prepare: receiveFile({ kinds: PICTURES, shape: 'logo' }),
    run: (tx, _, file) => setLogo(tx, file),
  }),
  write(communities.removeLogo, isOwner, (tx) => setLogo(tx, null)),
];

export const topics = [topic(SETTINGS_TOPIC, signedIn)];

import { cards } from '@rollbook/contract/cards';
import { PICTURES } from '@rollbook/contract/files';
import { receiveFile } from '#features/files';
import { actsForOrganization } from '#features/profiles';
import { read, write } from '#platform';
import { checksCards, holdsACard } from './access';
import { scanCard } from './commands/scan-card';
import { setPhoto } from './commands/set-photo';
import { describeScan, getCard, listScans } from './queries';

export const routes = [
  read(cards.get, holdsACard, getCard),
  write(cards.scan, checksCards, { run: scanCard, reply: describeScan }),
  read(cards.scans, checksCards, listScans),
];

export const photoRoutes = [
  write(cards.setPhoto, holdsACard, {
    prepare: async (ctx) =>
      receiveFile({ kinds: PICTURES, shape: (await actsForOrganization(ctx)) ? 'logo' : 'portrait' })(ctx),
    run: (tx, _, file) => setPhoto(tx, file),
  }),
  write(cards.removePhoto, holdsACard, (tx) => setPhoto(tx, null)),
];

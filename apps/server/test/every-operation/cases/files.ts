import { DOCUMENTS, files } from '@rollbook/contract/files';
import { presentDocument, recordFile, storeFile } from '#features/files';
import { drawPdf } from '#test';
import { EVERYONE } from '../personas';

export const cases = [
  {
    operation: files.download,
    // The signed address is the permission. What happens without one is in the feature's own tests.
    allowed: EVERYONE,
    async input({ guild, server }) {
      const file = await storeFile(guild.context(), 'a.pdf', drawPdf('Diploma'), { kinds: DOCUMENTS });
      await guild.transaction((tx) => recordFile(tx, file));
      const { searchParams } = new URL(presentDocument(guild.context(), file).url, server.url);
      return { id: file.id, variant: 'document', ...Object.fromEntries(searchParams) };
    },
  },
];

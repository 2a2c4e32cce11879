import { credits } from '@rollbook/contract/credits';
import { newId } from '#platform';
import { drawPdf } from '../dev/pictures';
import { certify } from '../src/features/certificates/commands';

export const creditKind = async ({ owner }, name = 'CPD') =>
  (await owner.call(credits.createKind, { name })).id;

export const aClaim = (kindId, more) => ({
  file: { name: 'proof.pdf', bytes: drawPdf('Attendance') },
  title: `Seminar ${newId()}`,
  provider: 'The college',
  kindId,
  hours: 3,
  earnedOn: '2020-02-01',
  ...more,
});

export const certificateFor = (guild, membershipId, more) =>
  guild.transaction((tx) =>
    certify(tx, {
      source: 'course',
      sourceId: newId(),
      title: 'Beams',
      awards: [],
      on: tx.today,
      membershipId,
      ...more,
    }),
  );

import { privacy } from '@rollbook/contract/privacy';
import { PASSWORD } from '#test';
import { ON_RECORD, SIGNED_IN } from '../personas';

const withAnHeir = async ({ guild }, { email = 'nobody@example.org' }) => {
  await guild.staff('owner');
  return { email, password: PASSWORD };
};

export const cases = [
  { operation: privacy.data, allowed: SIGNED_IN },
  { operation: privacy.prepareArchive, allowed: SIGNED_IN },
  { operation: privacy.archive, allowed: SIGNED_IN },
  { operation: privacy.deletionPreview, allowed: SIGNED_IN },
  {
    operation: privacy.deleteAccount,
    allowed: SIGNED_IN,
    damages: true,
    input: (world, caller) =>
      withAnHeir({ guild: caller === world.outsider ? world.rival : world.guild }, caller),
  },
  { operation: privacy.leave, allowed: ON_RECORD, damages: true, input: withAnHeir },
  { operation: privacy.retention, allowed: ['owner'] },
  { operation: privacy.setRetention, allowed: ['owner'], input: () => ({ years: 3 }) },
];

import type { Visibility } from '@rollbook/contract/profiles';
import type { Actor } from '#platform';
import type { Audience } from './tables';

/** No role or duty counts here, and neither does grace. */
export const audienceOf = ({ membership }: Actor): Audience =>
  membership?.status === 'active' ? 'members' : 'public';

export const maySee = (audience: Audience, visibility: Visibility) =>
  visibility === 'public' || (visibility === 'members' && audience === 'members');

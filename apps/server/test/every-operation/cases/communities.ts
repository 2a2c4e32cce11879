import { communities } from '@rollbook/contract/communities';
import { drawPortrait } from '#test';
import { EVERYONE } from '../personas';

const file = { name: 'logo.jpg', bytes: await drawPortrait() };

export const cases = [
  { operation: communities.search, allowed: EVERYONE },
  { operation: communities.update, allowed: ['owner'], input: () => ({ about: 'Since 1911.' }) },
  { operation: communities.setLogo, allowed: ['owner'], input: () => ({ file }) },
  { operation: communities.removeLogo, allowed: ['owner'] },
];

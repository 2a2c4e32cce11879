import { home } from '@rollbook/contract/home';
import { EVERYONE, ON_RECORD, SIGNED_IN } from '../personas';

export const cases = [
  { operation: home.me, allowed: SIGNED_IN },
  { operation: home.visit, allowed: EVERYONE },
  { operation: home.get, allowed: ON_RECORD },
];

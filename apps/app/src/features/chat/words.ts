import type { Person } from '@rollbook/contract/members';

export const REMOVED = 'This message was removed.';

export interface UnsentNote {
  text: string;
  person: Person;
}

import { Refusal } from '#platform';

export class Damaged extends Refusal {
  constructor(message = 'This backup is damaged or incomplete. Use another copy.') {
    super('invalid', message);
  }
}

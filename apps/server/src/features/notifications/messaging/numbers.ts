import { invalid, type Tx } from '#platform';

/** A number as people type it, in the international form that gateways take. */
export async function readNumber(typed = '') {
  const { parsePhoneNumberFromString } = await import('libphonenumber-js');
  const parsed = parsePhoneNumberFromString(typed.replace(/^00/, '+'));
  if (!parsed?.isPossible())
    throw invalid({ number: 'Enter a mobile number with its country code, such as +44 7700 900123.' });
  return parsed.number;
}

export async function optInToMessaging({ db, now }: Tx, membershipId: string, number: string) {
  const consent = { number, stopped: false, optedInAt: now };
  await db
    .insertInto('messagingNumbers')
    .values({ ...consent, membershipId })
    .onConflict((existing) => existing.columns(['communityId', 'membershipId']).doUpdateSet(consent))
    .execute();
}

export async function optOutOfMessaging({ db }: Tx, membershipId: string) {
  await db.deleteFrom('messagingNumbers').where('membershipId', '=', membershipId).execute();
}

/** For everyone who shares the number. */
export async function setStopped({ db }: Tx, number: string, stopped: boolean) {
  await db.updateTable('messagingNumbers').set({ stopped }).where('number', '=', number).execute();
}

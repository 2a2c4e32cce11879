import { SETTINGS_TOPIC, type CommunitySettings } from '@rollbook/contract/communities';
import { fold, invalid, type Tx } from '#platform';
import { currencyChanging } from '../facts';

export async function updateCommunity(tx: Tx, changes: Partial<CommunitySettings>) {
  checkCurrency(changes);
  if (changes.currency && changes.currency !== tx.community.currency)
    await currencyChanging.publish(tx, undefined);
  await tx.db
    .updateTable('communities')
    .set({ ...changes, sortName: fold(changes.name ?? tx.community.name) })
    .where('id', '=', tx.community.id)
    .execute();
  tx.hint(SETTINGS_TOPIC);
}

export function checkCurrency({ currency }: { currency?: string }) {
  if (currency && !Intl.supportedValuesOf('currency').includes(currency)) {
    throw invalid({ currency: `${currency} is not a currency. Choose one such as USD.` });
  }
}

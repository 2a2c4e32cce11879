import { DEFAULT_BRAND_COLOR, type CommunitySettings } from '@rollbook/contract/communities';
import { LIMITS } from '@rollbook/contract/limits';
import { fold, invalid, newCommunityId, newId, type Community, type Tx } from '#platform';
import { checkCurrency } from './update-community';

const DEFAULTS = {
  about: '',
  brandColor: DEFAULT_BRAND_COLOR,
  timeZone: 'UTC',
  currency: 'USD',
  listed: true,
  sectionsOff: [],
  staffNeedTwoStep: false,
  sellsDigitalInApps: false,
  staffFileMegabytes: LIMITS.staffFileMegabytes.least,
};

export async function createCommunity(
  { db, now }: Tx,
  settings: Partial<CommunitySettings> & { name: string; slug: string },
): Promise<Community> {
  checkCurrency(settings);
  const community = await db
    .insertInto('communities')
    .values({
      ...DEFAULTS,
      ...settings,
      id: newCommunityId(),
      revision: newId(),
      sortName: fold(settings.name),
      createdAt: now,
    })
    .onConflict((existing) => existing.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!community) throw invalid({ slug: `Another community already has the address "${settings.slug}".` });
  return community;
}

import type { applications } from '@rollbook/contract/applications';
import type { home } from '@rollbook/contract/home';
import type { Output } from '@rollbook/contract/operation';
import { awaitsPayment } from '#features/dues';
import { later, prepared, rowLimit, type Db, type Member, type Reader, type SignedIn } from '#platform';
import { mayApply } from './access';
import { contentsOf, logOf } from './contents';
import { categoriesWithForms } from './forms';
import { askedOfOrganizations } from './organizations';
import { presentProgress, toldToApplicant } from './present';

const APPROVAL_IS_NEWS_FOR_DAYS = 30;

const selectLatest = (db: Db, membershipId: string) =>
  db
    .selectFrom('applications')
    .where('membershipId', '=', membershipId)
    .orderBy('id', 'desc')
    .limit(rowLimit(1));

export const latestApplication = ({ db }: Reader, membershipId: string) =>
  selectLatest(db, membershipId).selectAll().executeTakeFirst();

export const ownRecord = ({ db, actor }: Reader<SignedIn>) =>
  db.selectFrom('memberships').selectAll().where('userId', '=', actor.user.id).executeTakeFirst();

export async function getOwnApplication(ctx: Reader<SignedIn>): Promise<Output<typeof applications.mine>> {
  const record = await ownRecord(ctx);
  const categories = await categoriesWithForms(ctx);
  const row = record && (await latestApplication(ctx, record.id));
  return {
    details: {
      name: record?.name ?? ctx.actor.user.name,
      phone: record?.phone ?? '',
      address: record?.address ?? '',
    },
    categories: categories
      .filter(({ open }) => open)
      .map((category) => (category.forOrganizations ? askedOfOrganizations(category) : category)),
    can: { apply: mayApply(record) && !(record && (await awaitsPayment(ctx, record.id))) },
    application: row
      ? {
          ...row,
          ...presentProgress(row, categories.find(({ id }) => id === row.categoryId)?.name),
          ...(await contentsOf(ctx, row)),
          log: (await logOf(ctx, row.id)).map(toldToApplicant),
        }
      : null,
  };
}

const readNews = prepared((db, { membershipId }: { membershipId: string }) =>
  selectLatest(db, membershipId).select(['status', 'decidedAt']),
);

/** What Home's banner says, if anything. */
export async function applicationNews(ctx: Reader<Member>): Promise<Output<typeof home.get>['application']> {
  if (ctx.community.sectionsOff.includes('applications')) return null;
  const { id, status, role } = ctx.actor.membership;
  const [latest] = await readNews(ctx, { membershipId: id });
  if (!latest)
    return status === 'applicant' || (status === 'guest' && role === 'member')
      ? { status: 'not_started' }
      : null;

  // Someone who came onto the roll another way has no use for news of an application.
  if (latest.status !== 'approved') return status === 'active' || status === 'expired' ? null : latest;
  const isRecent = (latest.decidedAt ?? '') > later(ctx.now, { days: -APPROVAL_IS_NEWS_FOR_DAYS });
  return status === 'active' && isRecent ? latest : null;
}

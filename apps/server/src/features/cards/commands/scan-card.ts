import type { cards } from '@rollbook/contract/cards';
import type { Input } from '@rollbook/contract/operation';
import { getPattern, logActivity, spellNumber, statusOn, withinReach } from '#features/members';
import { newId, prepared, type Db, type Member, type Reader, type Tx } from '#platform';
import { checksCardsEverywhere, SCANNING_DUTIES } from '../access';
import { readCode } from '../code';
import { VERDICTS } from '../present';
import type { ScanRow } from '../tables';

type Judgement = Pick<ScanRow, 'membershipId' | 'finding'>;

const selectHolders = (db: Db) =>
  db.selectFrom('memberships').select(['id', 'number', 'stage', 'suspended', 'departure', 'expiresOn']);
const readHolder = prepared((db, { id }: { id: string }) => selectHolders(db).where('id', '=', id));
const insertScan = prepared((db, { id, scannerId, membershipId, method, finding, at }: ScanRow) =>
  db.insertInto('scans').values({ id, scannerId, membershipId, method, finding, at }),
);

export async function scanCard(tx: Tx<Member>, { code = '', number }: Input<typeof cards.scan>) {
  const scan: ScanRow = {
    id: newId(),
    scannerId: tx.actor.membership.id,
    method: number ? 'number' : 'code',
    at: tx.now,
    ...(await (number ? judgeNumber(tx, number) : judgeCode(tx, code))),
  };
  await insertScan(tx, scan);
  if (scan.membershipId) {
    const detail = VERDICTS[scan.finding].message;
    await logActivity(tx, scan.membershipId, number ? 'Number checked' : 'Card scanned', { detail });
  }
  return scan;
}

/** A code reaches beyond the scanner's chapter: whoever shows their card has chosen to be known. */
async function judgeCode(ctx: Reader, code: string): Promise<Judgement> {
  const claim = readCode(ctx, code);
  const [holder] = claim ? await readHolder(ctx, { id: claim.membershipId }) : [];
  if (!claim || !holder) return { membershipId: null, finding: 'unknown_code' };
  const status = statusOn(ctx.today, holder);
  return { membershipId: holder.id, finding: status === 'active' && !claim.isFresh ? 'old_code' : status };
}

/** A number does not, or counting upward would read out the whole roll. */
async function judgeNumber(ctx: Reader<Member>, typed: string): Promise<Judgement> {
  const spellings = await spellingsOf(ctx, typed);
  const matches = await selectHolders(ctx.db)
    .where('number', 'in', spellings)
    .where((eb) => eb.or(SCANNING_DUTIES.map((duty) => withinReach(ctx.actor, duty))))
    .execute();
  const [holder] = spellings.flatMap((spelling) => matches.filter(({ number }) => number === spelling));
  if (holder) return { membershipId: holder.id, finding: statusOn(ctx.today, holder) };
  return {
    membershipId: null,
    finding: checksCardsEverywhere(ctx.actor) ? 'unknown_number' : 'unknown_in_chapter',
  };
}

/** The most literal first. At a door, people leave out capitals, the prefix and leading zeros. */
async function spellingsOf(ctx: Reader, typed: string) {
  const plain = typed.normalize('NFKC').replace(/\s/g, '').toUpperCase();
  return [typed, plain, spellNumber(ctx, await getPattern(ctx), plain)];
}

import type { certificates } from '@rollbook/contract/certificates';
import { spellAwards } from '@rollbook/contract/credits';
import type { Input } from '@rollbook/contract/operation';
import { exportTable } from '#features/members';
import {
  catalogue,
  either,
  hasDutyEverywhere,
  later,
  match,
  notFound,
  prefixesIn,
  readPage,
  searchWords,
  type Context,
  type Member,
  type Reader,
} from '#platform';
import { checkUrlOf, pdfPathOf } from './links';

export const keepsCertificates = either(hasDutyEverywhere('learning'), hasDutyEverywhere('events'));

export const fileNameOf = ({ title }: { title: string }) => `Certificate for ${title}.pdf`;

export async function findCertificate({ db, actor }: Reader<Member>, id: string) {
  const row = await db.selectFrom('certificates').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row || (row.membershipId !== actor.membership.id && !keepsCertificates(actor))) throw notFound();
  return row;
}

export async function getCertificate(ctx: Reader<Member>, { id }: { id: string }) {
  const row = await findCertificate(ctx, id);
  const url = pdfPathOf(ctx, id, later(ctx.now, { minutes: 30 }));
  return {
    ...row,
    file: row.revokedOn ? null : { id, url, name: fileNameOf(row), mime: 'application/pdf' },
    checkUrl: checkUrlOf(ctx, row.code),
    can: { revoke: !row.revokedOn && keepsCertificates(ctx.actor) },
  };
}

export function listOwn(
  { db, actor }: Reader<Member>,
  { sourceId, ...page }: Input<typeof certificates.mine>,
) {
  const own = db.selectFrom('certificates').selectAll().where('membershipId', '=', actor.membership.id);
  return readPage(sourceId ? own.where('sourceId', '=', sourceId) : own, page, {
    order: ['issuedOn', 'id'],
    descending: true,
  });
}

const register = catalogue({
  table: 'certificates',
  follows: { certificates: 'id' },
  usualOrder: 'id',
  async read(db, ids) {
    const rows = await db.selectFrom('certificates').select(['id', 'name']).where('id', 'in', ids).execute();
    return rows.map(({ id, name }) => ({ id, name: searchWords(name) }));
  },
});

export function listAll(ctx: Context, { q = '', ...page }: Input<typeof certificates.list>) {
  const all = ctx.db.selectFrom('certificates').selectAll();
  const [code] = /^\w{4}-\w{4}-\w{4}$/.exec(q.trim().toUpperCase()) ?? [];
  if (code ?? prefixesIn(q).length === 0)
    return readPage(code ? all.where('code', '=', code) : all, page, { order: ['id'], descending: true });
  return register.page(ctx, page, {
    matching: match.words('name', prefixesIn(q)),
    descending: true,
    read: (ids) => all.where('id', 'in', ids).execute(),
  });
}

export const exportAll = exportTable('Certificates', listAll, () => ({
  Code: ({ code }) => code,
  Name: ({ name }) => name,
  For: ({ title }) => title,
  Issued: ({ issuedOn }) => ({ day: issuedOn }),
  Credits: ({ credits }) => spellAwards(credits),
  Revoked: ({ revokedOn }) => revokedOn && { day: revokedOn },
}));

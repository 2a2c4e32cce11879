import type { certificates } from '@rollbook/contract/certificates';
import type { Input } from '@rollbook/contract/operation';
import { brandForPrint } from '#features/communities';
import { describeDownload } from '#features/files';
import { forbidden, found, renderPdf, type RequestContext } from '#platform';
import { drawCertificate } from './draw';
import { checkUrlOf, isSigned } from './links';
import { fileNameOf } from './queries';

export async function downloadCertificate(ctx: RequestContext, address: Input<typeof certificates.pdf>) {
  if (!isSigned(ctx, address))
    throw forbidden('This link has expired. Open the certificate again from its page.');
  const standing = ctx.db
    .selectFrom('certificates')
    .selectAll()
    .where('id', '=', address.id)
    .where('revokedOn', 'is', null);
  const [row, brand] = [found(await standing.executeTakeFirst()), await brandForPrint(ctx)];
  const pdf = await renderPdf({ title: row.title, layout: 'landscape' }, (sheet) =>
    drawCertificate(sheet, row, brand, checkUrlOf(ctx, row.code)),
  );
  describeDownload(ctx, { name: fileNameOf(row), mime: 'application/pdf' });
  return pdf;
}

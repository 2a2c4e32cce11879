import { setImmediate } from 'node:timers/promises';
import type { Input } from '@rollbook/contract/operation';
import { EVENT_LIMITS, type organizing } from '@rollbook/contract/organizing';
import { brandForPrint } from '#features/communities';
import { describeDownload } from '#features/files';
import { presentPerson, selectPeople } from '#features/members';
import {
  conflict,
  PRINT_COLORS,
  renderPdf,
  rowLimit,
  unindexed,
  type Member,
  type RequestContext,
  type Sheet,
} from '#platform';
import { openToManage } from '../open';
import { INVITED, SEATED } from '../rules';
import { codeOf } from '../tickets';

// Eight of 90 by 60 mm in the middle of an A4 sheet, in points.
const [WIDTH, HEIGHT, ACROSS, DOWN] = [255, 170, 2, 4];
const [LEFT, TOP] = [(595 - ACROSS * WIDTH) / 2, (842 - DOWN * HEIGHT) / 2];
const [MARGIN, QR_SIDE] = [14, 62];

type Badge = Record<'event' | 'name' | 'about' | 'ticket' | 'code' | 'color', string>;

function drawBadge(sheet: Sheet, x: number, y: number, badge: Badge) {
  const [left, width] = [x + MARGIN, WIDTH - 2 * MARGIN];
  const beside = { width: width - QR_SIDE - MARGIN };
  sheet.doc.rect(x, y, WIDTH, 7).fill(badge.color);
  sheet.doc.rect(x, y, WIDTH, HEIGHT).lineWidth(0.25).stroke(PRINT_COLORS.muted);
  sheet.text(badge.event, left, y + 14, { width, size: 9, lines: 1, color: PRINT_COLORS.muted });
  sheet.text(badge.name, left, y + 32, { width, size: 21, weight: 'bold', lines: 2 });
  sheet.text(badge.about, left, y + 104, { ...beside, size: 9, lines: 2, color: PRINT_COLORS.muted });
  sheet.text(badge.ticket, left, y + 140, { ...beside, size: 12, weight: 'bold', lines: 1 });
  sheet.qrCode(badge.code, x + WIDTH - MARGIN - QR_SIDE, y + HEIGHT - MARGIN - QR_SIDE, QR_SIDE);
}

export async function downloadBadges(
  ctx: RequestContext<Member>,
  { id, part }: Input<typeof organizing.badges>,
) {
  const event = await openToManage(ctx, id);
  const wearers = await selectPeople(ctx.db)
    .innerJoin('registrations', 'registrations.membershipId', 'memberships.id')
    .select(['registrations.id', 'position', 'ticket'])
    .where('eventId', '=', id)
    .where('status', 'in', SEATED)
    .orderBy(unindexed('memberships.sortName'))
    .orderBy('position')
    .limit(rowLimit(EVENT_LIMITS.badgesInAFile))
    .offset((part - 1) * EVENT_LIMITS.badgesInAFile)
    .execute();
  if (wearers.length === 0) throw conflict('There is nobody to print a badge for.');

  const { color } = await brandForPrint(ctx);
  const pdf = await renderPdf({ title: `Badges: ${event.title}`, autoFirstPage: false }, async (sheet) => {
    for (const [index, wearer] of wearers.entries()) {
      const place = index % (ACROSS * DOWN);
      if (place === 0) sheet.doc.addPage();
      const { name, category, chapter } = presentPerson(ctx, wearer);
      drawBadge(sheet, LEFT + (place % ACROSS) * WIDTH, TOP + Math.floor(place / ACROSS) * HEIGHT, {
        ...{ name, color, event: event.title },
        // Who did not pay is nobody else's business.
        ticket: wearer.ticket === INVITED ? 'Attendee' : wearer.ticket,
        about: [category, chapter].filter(Boolean).join(' · '),
        code: codeOf(ctx, wearer),
      });
      await setImmediate();
    }
  });
  describeDownload(ctx, { name: 'Badges.pdf', mime: 'application/pdf' });
  return pdf;
}

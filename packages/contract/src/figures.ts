import { z } from 'zod';
import { formatMoney } from './money';

export const AREAS = {
  members: 'Members',
  engagement: 'Engagement',
  revenue: 'Revenue',
  learning: 'Learning',
};
export type Area = keyof typeof AREAS;
export const Area = z.enum(Object.keys(AREAS) as Area[]);

export const RENEWALS_AHEAD_DAYS = 90;

export interface Meaning {
  area: Area;
  name: string;
  definition: string;
  /** Counts and people are counted, money and hours are added up, and the rest are means. */
  unit: 'count' | 'people' | 'money' | 'hours' | 'share' | 'stars' | 'days';
  /** The one day on which it is taken. Left out, it covers the period. */
  takenOn?: 'eve' | 'last day' | 'today';
  /** What its groups are. */
  by?: string;
  /** Its groups are listed by name, and not by size. */
  isOrdered?: true;
  subject?: 'bill' | 'post' | 'application';
}

const figures = {
  roll: {
    area: 'members',
    name: 'On the roll',
    unit: 'count',
    takenOn: 'last day',
    definition:
      'People with a term that covers the period’s last day, suspended or not. Nobody counts before they were admitted.',
  },
  openingRoll: {
    area: 'members',
    name: 'Opening roll',
    unit: 'count',
    takenOn: 'eve',
    definition:
      'The roll on the day before the period. Plus joins and returns, less lapses, it is the roll at the end.',
  },
  joins: {
    area: 'members',
    name: 'Joins',
    unit: 'count',
    definition: 'People who came on the roll for the first time.',
  },
  returns: {
    area: 'members',
    name: 'Returns',
    unit: 'count',
    definition: 'People who came back on the roll after a lapse.',
  },
  lapses: {
    area: 'members',
    name: 'Lapses',
    unit: 'count',
    by: 'Reason',
    definition:
      'People who came off the roll, on the day after their last. A renewal within grace leaves no gap, and so undoes the lapse.',
  },
  retention: {
    area: 'members',
    name: 'Retention',
    unit: 'share',
    by: 'Year of joining',
    isOrdered: true,
    definition:
      'Of the terms that ended in the period, the share renewed by the end of grace. Those still in grace are shown apart.',
  },
  inGrace: {
    area: 'members',
    name: 'Still in grace',
    unit: 'count',
    definition: 'Terms that ended in the period, are not renewed, and can still be renewed without a gap.',
  },
  applications: {
    area: 'members',
    name: 'Applications',
    unit: 'count',
    by: 'Stage',
    subject: 'application',
    definition: 'Applications begun in the period, by where they stand today.',
  },
  stalled: {
    area: 'members',
    name: 'Applicants’ wait',
    unit: 'days',
    takenOn: 'today',
    by: 'Stage',
    subject: 'application',
    definition:
      'Where applications stall: the mean days since those still undecided were submitted or, for drafts, begun.',
  },

  active: {
    area: 'engagement',
    name: 'Active members',
    unit: 'people',
    definition:
      'Members who posted, commented, reacted, watched a video, attended an event or studied. Chat is private, and does not count.',
  },
  posts: {
    area: 'engagement',
    name: 'Posts',
    unit: 'count',
    subject: 'post',
    definition: 'Posts written in the period and not deleted since.',
  },
  comments: {
    area: 'engagement',
    name: 'Comments',
    unit: 'count',
    definition: 'Comments on posts, videos and answers, written in the period and not deleted since.',
  },
  reactions: {
    area: 'engagement',
    name: 'Reactions',
    unit: 'count',
    definition: 'Reactions given in the period and not taken back since.',
  },
  messages: {
    area: 'engagement',
    name: 'Messages',
    unit: 'count',
    definition:
      'Chat messages sent. Chat is private, so they are counted for the whole community and never listed.',
  },
  views: {
    area: 'engagement',
    name: 'Video views',
    unit: 'count',
    definition: 'One for each person, video and day on which they played it.',
  },
  attendance: {
    area: 'engagement',
    name: 'Attendance',
    unit: 'count',
    by: 'Event',
    definition: 'People checked in at events, guests included, by the day of the event.',
  },

  revenue: {
    area: 'revenue',
    name: 'Revenue',
    unit: 'money',
    by: 'Source',
    subject: 'bill',
    definition:
      'Receipts less refunds, net of tax, by the day received. An overpayment counts until it is refunded. Waivers are not revenue.',
  },
  dues: {
    area: 'revenue',
    name: 'Dues',
    unit: 'money',
    subject: 'bill',
    definition: 'Revenue from membership bills, joining fees included.',
  },
  nonDues: {
    area: 'revenue',
    name: 'Non-dues',
    unit: 'money',
    by: 'Source',
    subject: 'bill',
    definition: 'Revenue from courses, events and one-off bills.',
  },
  refunds: {
    area: 'revenue',
    name: 'Refunds',
    unit: 'money',
    by: 'Source',
    subject: 'bill',
    definition: 'Money given back, net of tax, by the day it went. It is already taken off revenue.',
  },
  owed: {
    area: 'revenue',
    name: 'Owed',
    unit: 'money',
    takenOn: 'last day',
    by: 'Source',
    subject: 'bill',
    definition: 'The unpaid balance of every bill at the end of the period’s last day, tax included.',
  },
  renewalsDue: {
    area: 'revenue',
    name: 'Renewals coming due',
    unit: 'money',
    takenOn: 'today',
    by: 'Term ends in',
    isOrdered: true,
    definition: `Today’s price, net of tax, for each member whose last term ends within ${RENEWALS_AHEAD_DAYS} days.`,
  },

  enrolments: {
    area: 'learning',
    name: 'Enrolments',
    unit: 'count',
    by: 'Course',
    definition:
      'Places taken on courses. Invitations and unpaid places do not count; those who left later do.',
  },
  completions: {
    area: 'learning',
    name: 'Completions',
    unit: 'count',
    by: 'Course',
    definition: 'Courses completed in the period, whenever they were begun.',
  },
  completion: {
    area: 'learning',
    name: 'Completion rate',
    unit: 'share',
    by: 'Course',
    definition: 'Of the period’s enrolments, the share completed by today. Recent ones have had less time.',
  },
  rating: {
    area: 'learning',
    name: 'Rating',
    unit: 'stars',
    by: 'Course',
    definition: 'The mean of the ratings given in the period, out of five stars.',
  },
  credits: {
    area: 'learning',
    name: 'Credits',
    unit: 'hours',
    by: 'Kind',
    definition:
      'Hours of credit earned in the period from courses, events and approved claims. Hours brought forward do not count.',
  },
} satisfies Record<string, Meaning>;

export type FigureId = keyof typeof figures;
export const FigureId = z.enum(Object.keys(figures) as FigureId[]);
export const FIGURES: Record<FigureId, Meaning> = figures;

/** What is needed to put a figure's values into words. With no locale, they follow the device's. */
export interface Wording {
  unit: Meaning['unit'];
  currency: string;
  locale?: string;
}

const FORMATS: Partial<Record<Meaning['unit'], Intl.NumberFormatOptions>> = {
  share: { style: 'percent', maximumFractionDigits: 1 },
  stars: { minimumFractionDigits: 1, maximumFractionDigits: 1 },
  days: { maximumFractionDigits: 0 },
};

export function spellValue(value: number | null, { unit, currency, locale }: Wording) {
  if (value === null) return '–';
  if (unit === 'money') return formatMoney(value, currency, locale);
  const number = value.toLocaleString(locale, FORMATS[unit]);
  if (unit !== 'days' && unit !== 'hours') return number;
  return `${number} ${number === '1' ? unit.slice(0, -1) : unit}`;
}

/** Empty where there is nothing to compare with. */
export function spellChange({ value, before }: Record<'value' | 'before', number | null>, wording: Wording) {
  if (value === null || before === null || value === before) return '';
  const signed = (change: number) =>
    (change < 0 ? '−' : '+') + Math.abs(change).toLocaleString(wording.locale, { maximumFractionDigits: 1 });
  if (wording.unit === 'share') return `${signed((value - before) * 100)} points`;
  if (wording.unit === 'stars') return signed(Number(value.toFixed(1)) - Number(before.toFixed(1)));
  return before > 0 ? `${signed((value / before - 1) * 100)}%` : '';
}

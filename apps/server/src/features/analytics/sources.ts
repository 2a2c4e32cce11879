import type { FigureId } from '@rollbook/contract/figures';
import type { Duty } from '@rollbook/contract/roles';
import type { Section } from '@rollbook/contract/sections';
import type { Kind } from './history/history';
import { INCOME } from './history/money';

interface Source {
  kind: Kind;
  /** Left out, every group counts. */
  inGroup?: (name: string) => boolean;
  /** It shows to those who hold one of these, for the people in that duty's chapters. */
  duties: Duty[];
  section?: Section;
  /** Who may list its records, where not all who see it may. */
  listedFor?: 'nobody' | 'the whole community’s staff';
}

const roll = (kind: Kind): Source => ({ kind, duties: ['membership'] });
const talk = (kind: Kind): Source => ({ kind, duties: ['membership', 'communications'] });
const money = (kind: Kind): Source => ({ kind, duties: ['finance'] });
const courses = (kind: Kind): Source => ({
  kind,
  duties: ['learning'],
  section: 'courses',
  listedFor: 'the whole community’s staff',
});

/** The rows of the history behind each figure. `FIGURES` says how they are added up. */
export const SOURCES: Record<FigureId, Source> = {
  roll: roll('onRoll'),
  openingRoll: roll('onRoll'),
  joins: roll('joined'),
  returns: roll('returned'),
  lapses: roll('lapsed'),
  retention: roll('termEnded'),
  inGrace: roll('inGrace'),
  applications: { ...roll('applied'), section: 'applications' },
  stalled: { ...roll('undecided'), section: 'applications' },

  active: talk('tookPart'),
  posts: { ...talk('posted'), section: 'feed' },
  comments: talk('commented'),
  reactions: talk('reacted'),
  messages: { ...talk('messaged'), section: 'chat', listedFor: 'nobody' },
  views: { ...talk('watched'), section: 'videos' },
  attendance: {
    kind: 'attended',
    duties: ['events'],
    section: 'events',
    listedFor: 'the whole community’s staff',
  },

  revenue: money('paid'),
  dues: { ...money('paid'), inGroup: (name) => name === INCOME.dues },
  nonDues: { ...money('paid'), inGroup: (name) => name !== INCOME.dues },
  refunds: money('refunded'),
  owed: money('owed'),
  renewalsDue: money('renewalDue'),

  enrolments: courses('enrolled'),
  completions: courses('completed'),
  completion: courses('enrolled'),
  rating: courses('rated'),
  credits: { kind: 'credited', duties: ['learning'], section: 'credits' },
};

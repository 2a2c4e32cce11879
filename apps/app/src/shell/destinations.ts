import { applications } from '@rollbook/contract/applications';
import { cards } from '@rollbook/contract/cards';
import { categories } from '@rollbook/contract/categories';
import { chapters } from '@rollbook/contract/chapters';
import { chat } from '@rollbook/contract/chat';
import { communities } from '@rollbook/contract/communities';
import { feed } from '@rollbook/contract/feed';
import { home } from '@rollbook/contract/home';
import { memberFields } from '@rollbook/contract/member-fields';
import { members } from '@rollbook/contract/members';
import { numbering } from '@rollbook/contract/numbering';
import { moderation } from '@rollbook/contract/moderation';
import type { Operation } from '@rollbook/contract/operation';
import { directory } from '@rollbook/contract/profiles';
import { team } from '@rollbook/contract/team';
import { verification } from '@rollbook/contract/verification';
import Award from 'lucide-react-native/icons/award';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hash from 'lucide-react-native/icons/hash';
import BookUser from 'lucide-react-native/icons/book-user';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Inbox from 'lucide-react-native/icons/inbox';
import Landmark from 'lucide-react-native/icons/landmark';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Library from 'lucide-react-native/icons/library';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Receipt from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import SquareUser from 'lucide-react-native/icons/square-user';
import Stamp from 'lucide-react-native/icons/stamp';
import Tags from 'lucide-react-native/icons/tags';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import type { Glyph } from '@/ui';

interface Entry {
  label: string;
  icon: Glyph;
  path: string[];
  /** It shows for those whom the server lets call this. */
  needs: Pick<Operation, 'id'>;
  /** Its name among a phone's tabs. Without one, a phone reaches it from Home. */
  tab?: string;
  /** Home has a button for it, and so leaves it out of its list. */
  isOnHome?: true;
  hint?: string;
}

const FOR_MEMBERS: Entry[] = [
  { label: 'Home', tab: 'Home', icon: House, path: [], needs: home.visit },
  { label: 'Feed', tab: 'Feed', icon: Newspaper, path: ['feed'], needs: feed.list },
  { label: 'Courses', tab: 'Learn', icon: GraduationCap, path: ['courses'], needs: { id: 'courses.list' } },
  { label: 'Chat', tab: 'Chat', icon: MessageCircle, path: ['conversations'], needs: chat.list },
  { label: 'ID Card', isOnHome: true, icon: IdCard, path: ['card'], needs: cards.get },
  {
    label: 'Events',
    hint: 'What is on, and my tickets',
    icon: CalendarDays,
    path: ['events'],
    needs: { id: 'events.list' },
  },
  {
    label: 'Videos',
    hint: 'Talks and recordings',
    icon: Clapperboard,
    path: ['videos'],
    needs: { id: 'videos.list' },
  },
  {
    label: 'Announcements',
    hint: 'News from the office',
    icon: Megaphone,
    path: ['announcements'],
    needs: { id: 'announcements.list' },
  },
  {
    label: 'Directory',
    hint: 'Find a colleague',
    icon: BookUser,
    path: ['directory'],
    needs: directory.list,
  },
  {
    label: 'Library',
    hint: 'Bylaws, guidelines and minutes',
    icon: Library,
    path: ['library'],
    // By its id, which keeps the contract out of the script that Home loads.
    needs: { id: 'library.folders' },
  },
  {
    label: 'Payments',
    hint: 'Dues, bills and receipts',
    icon: Wallet,
    path: ['payments'],
    needs: { id: 'payments.mine' },
  },
  {
    label: 'Credits',
    hint: 'My progress and transcript',
    icon: Award,
    path: ['credits'],
    needs: { id: 'credits.list' },
  },
  { label: 'My Page', tab: 'Me', icon: SquareUser, path: ['me'], needs: home.get },
];

/** Paths are below `admin`. */
const ADMIN_HUB: Record<string, Entry[]> = {
  Insight: [
    {
      label: 'Analytics',
      hint: 'Figures, charts and the board’s report',
      icon: ChartColumn,
      path: ['analytics'],
      needs: { id: 'analytics.get' },
    },
    {
      label: 'Who may leave',
      hint: 'Quiet people whose term ends soon',
      icon: UserMinus,
      path: ['analytics', 'may-leave'],
      needs: { id: 'analytics.mayLeave' },
    },
  ],
  People: [
    {
      label: 'Applications',
      hint: 'Review and decide',
      icon: Inbox,
      path: ['applications'],
      needs: applications.list,
    },
    {
      label: 'Members',
      hint: 'Find anyone on the roll',
      icon: Users,
      path: ['members'],
      needs: members.list,
    },
    {
      label: 'Verifications',
      hint: "Review members' proofs",
      icon: BadgeCheck,
      path: ['verifications'],
      needs: verification.list,
    },
    {
      label: 'Scanner',
      hint: 'Check cards at the door',
      icon: ScanLine,
      path: ['scanner'],
      needs: cards.scan,
    },
  ],
  Money: [
    {
      label: 'All payments',
      hint: 'Bills, reminders and refunds',
      icon: Receipt,
      path: ['payments'],
      needs: { id: 'payments.record' },
    },
    {
      label: 'Renewals',
      hint: 'Plans, and the run that bills them',
      icon: RefreshCw,
      path: ['renewals'],
      needs: { id: 'dues.run' },
    },
    {
      label: 'Books',
      hint: 'Debts, receipts, the journal and cards',
      icon: Landmark,
      path: ['books'],
      needs: { id: 'books.settings' },
    },
  ],
  Teaching: [
    {
      label: 'Learning',
      hint: 'Build courses and follow their learners',
      icon: BookOpen,
      path: ['learning'],
      needs: { id: 'teaching.overview' },
    },
    {
      label: 'Evaluation',
      hint: 'Assignments and log books to mark',
      icon: ClipboardCheck,
      path: ['evaluation'],
      needs: { id: 'evaluation.list' },
    },
    {
      label: 'Q&A Manager',
      hint: "Answer learners' questions",
      icon: MessageCircleQuestion,
      path: ['questions'],
      needs: { id: 'questions.queue' },
    },
    {
      label: 'Credit claims',
      hint: 'Outside learning, and what members must earn',
      icon: Award,
      path: ['credits'],
      needs: { id: 'credits.claims' },
    },
    {
      label: 'Certificates',
      hint: 'Find or revoke one',
      icon: Stamp,
      path: ['certificates'],
      needs: { id: 'certificates.list' },
    },
  ],
  Community: [
    {
      label: 'Event planning',
      hint: 'Tickets, attendees and the door',
      icon: CalendarDays,
      path: ['events'],
      needs: { id: 'organizing.list' },
    },
    {
      label: 'Communications',
      hint: 'Announcements by push, e-mail and messaging',
      icon: Send,
      path: ['communications'],
      needs: { id: 'communications.list' },
    },
    {
      label: 'Spaces',
      hint: 'Where members post',
      icon: MessagesSquare,
      path: ['spaces'],
      needs: feed.createSpace,
    },
    {
      label: 'Moderation',
      hint: 'What members have reported',
      icon: Flag,
      path: ['reports'],
      needs: moderation.queue,
    },
  ],
  'Set-up': [
    {
      label: 'Import',
      hint: 'Bring in a member list',
      icon: FileUp,
      path: ['imports'],
      needs: { id: 'imports.upload' },
    },
    {
      label: 'Categories',
      hint: 'Application forms, approval steps and terms',
      icon: Tags,
      path: ['categories'],
      needs: categories.create,
    },
    {
      label: 'Chapters',
      hint: 'Regions and branches',
      icon: MapPin,
      path: ['chapters'],
      needs: chapters.create,
    },
    {
      label: 'Fields',
      hint: 'What records and profiles hold',
      icon: TextCursorInput,
      path: ['fields'],
      needs: memberFields.create,
    },
    {
      label: 'Numbers',
      hint: 'The pattern that new ones follow',
      icon: Hash,
      path: ['numbers'],
      needs: numbering.save,
    },
    {
      label: 'Team',
      hint: 'Staff, faculty and their duties',
      icon: ShieldUser,
      path: ['team'],
      needs: team.list,
    },
    {
      label: 'Settings',
      hint: 'Name, look, sections and the join link',
      icon: Settings,
      path: ['settings'],
      needs: communities.update,
    },
  ],
};

export interface Destination extends Omit<Entry, 'path' | 'needs'> {
  href: string;
  /** How many things wait there. */
  count?: number;
}

/** Everywhere that navigation can take this user in this community. */
export function useDestinations() {
  const { can, path } = useCommunity();
  const { messages = 0, requests = 0 } = useRead(chat.waiting, {}, { enabled: can(chat.waiting) }).data ?? {};
  const counts = { [chat.list.id]: messages + requests };
  const open = (entries: Entry[], ...base: string[]): Destination[] =>
    entries
      .filter(({ needs }) => can(needs))
      .map((entry) => ({ ...entry, href: path(...base, ...entry.path), count: counts[entry.needs.id] }));

  const adminGroups = Object.entries(ADMIN_HUB)
    .map(([title, entries]) => ({ title, destinations: open(entries, 'admin') }))
    .filter(({ destinations }) => destinations.length > 0);
  const adminHub: Destination[] =
    adminGroups.length > 0 ? [{ label: 'Admin Hub', icon: LayoutGrid, href: path('admin') }] : [];
  return { forMembers: open(FOR_MEMBERS), adminGroups, adminHub };
}

/** By the name that a community's stack gives it. */
export const isTabRoute = (name: string) =>
  FOR_MEMBERS.some(({ tab, path }) => tab && path[0] === name.replace('/index', ''));

/** Of several destinations, the one that a screen belongs to most closely. */
export const closestTo = (pathname: string, destinations: Destination[]) =>
  destinations
    .filter(({ href }) => `${pathname}/`.startsWith(`${href}/`))
    .sort((a, b) => b.href.length - a.href.length)[0];

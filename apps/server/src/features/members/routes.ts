import { members, memberTopics } from '@rollbook/contract/members';
import { anyone, onRecord, read, topic, write } from '#platform';
import { keepsTheRoll } from './access';
import { listActivity } from './activity-log';
import { categoryRoutes } from './category-routes';
import { reinstateMember, suspendMember } from './commands/suspend-member';
import { fieldRoutes } from './fields/routes';
import { listMembers } from './list/list-members';
import { addNote, listNotes } from './notes';
import { getMember, listCategories, listChapters } from './queries';

export const routes = [
  read(members.list, keepsTheRoll, listMembers),
  read(members.get, keepsTheRoll, getMember),
  write(members.suspend, keepsTheRoll, suspendMember),
  write(members.reinstate, keepsTheRoll, reinstateMember),
  read(members.activity, keepsTheRoll, listActivity),
  read(members.notes, keepsTheRoll, listNotes),
  write(members.addNote, keepsTheRoll, addNote),
  read(members.chapters, onRecord, listChapters),
  read(members.categories, anyone, listCategories),
  ...categoryRoutes,
  ...fieldRoutes,
];

export const topics = [
  topic(memberTopics.roll, keepsTheRoll),
  topic('member', onRecord, ({ actor }, id) => id === actor.membership.id),
];

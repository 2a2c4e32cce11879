import { members } from '@rollbook/contract/members';
import { roll } from '@rollbook/contract/roll';
import { read, write } from '#platform';
import { keepsTheRoll } from '../access';
import { getChoices, rememberColumns } from './choices';
import { countMembers, listMembers } from './list-members';
import { deleteList, listSavedLists, saveList } from './saved-lists';

export const listRoutes = [
  read(members.list, keepsTheRoll, listMembers),
  read(roll.count, keepsTheRoll, countMembers),
  read(roll.choices, keepsTheRoll, getChoices),
  write(roll.rememberColumns, keepsTheRoll, rememberColumns),
  read(roll.lists, keepsTheRoll, listSavedLists),
  write(roll.saveList, keepsTheRoll, saveList),
  write(roll.deleteList, keepsTheRoll, deleteList),
];

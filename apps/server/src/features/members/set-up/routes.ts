import { categories } from '@rollbook/contract/categories';
import { chapters } from '@rollbook/contract/chapters';
import { members } from '@rollbook/contract/members';
import { numbering } from '@rollbook/contract/numbering';
import { anyone, onRecord, read, write } from '#platform';
import { designsCategories } from '../access';
import { listCategories, listChapters } from '../queries';
import { createChapter, deleteChapter, listChapterSizes, mergeChapter, renameChapter } from './chapters';
import { createCategory } from './create-category';
import { deleteCategory, mergeCategory } from './delete-category';
import { getPattern, previewPattern, savePattern } from './numbering';
import { updateCategory } from './update-category';

export const setUpRoutes = [
  read(members.categories, anyone, listCategories),
  write(categories.create, designsCategories, createCategory),
  write(categories.update, designsCategories, updateCategory),
  write(categories.remove, designsCategories, deleteCategory),
  write(categories.merge, designsCategories, mergeCategory),

  read(members.chapters, onRecord, listChapters),
  read(chapters.sizes, designsCategories, listChapterSizes),
  write(chapters.create, designsCategories, createChapter),
  write(chapters.rename, designsCategories, renameChapter),
  write(chapters.remove, designsCategories, deleteChapter),
  write(chapters.merge, designsCategories, mergeChapter),

  read(numbering.get, designsCategories, getPattern),
  write(numbering.save, designsCategories, savePattern),
  read(numbering.preview, designsCategories, previewPattern),
];

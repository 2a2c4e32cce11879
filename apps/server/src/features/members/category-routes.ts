import { categories } from '@rollbook/contract/categories';
import { write } from '#platform';
import { designsCategories } from './access';
import { createCategory } from './commands/create-category';
import { deleteCategory } from './commands/delete-category';
import { updateCategory } from './commands/update-category';

export const categoryRoutes = [
  write(categories.create, designsCategories, createCategory),
  write(categories.update, designsCategories, updateCategory),
  write(categories.remove, designsCategories, deleteCategory),
];

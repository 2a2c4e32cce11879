export { CategoriesScreen as default } from '@/features/home/categories-screen';

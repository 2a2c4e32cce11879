export { CategoryScreen as default } from '@/features/home/category-screen';

export { BooksScreen as default } from '@/features/payments/books/books-screen';

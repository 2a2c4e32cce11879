export { ChatIndex as default } from '@/features/chat/chat-screen';

import { lazy } from 'react';
import { SplitLayout } from '@/shell/split-layout';

const ChatScreen = lazy(() => import('./chat-pane'));

export const ChatLayout = () => <SplitLayout list={<ChatScreen />} />;

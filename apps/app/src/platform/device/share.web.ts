import { copyText } from '@/ui';
import { serverUrl } from '../server-url';

export const shareLink = (path: string) => void copyText('link', serverUrl(path));

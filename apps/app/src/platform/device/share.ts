import { Share } from 'react-native';
import { serverUrl } from '../server-url';

export const shareLink = (path: string) => void Share.share({ message: serverUrl(path) });

import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';

const fileOf = (key: string) => new File(Paths.document, key);

const inFiles = {
  getItem: (key: string) => (fileOf(key).exists ? fileOf(key).text() : null),
  setItem: (key: string, value: string) => fileOf(key).write(value),
  removeItem(key: string) {
    if (fileOf(key).exists) fileOf(key).delete();
  },
};

/** On Android, AsyncStorage cannot read back a value over 2 MB, and holds 6 MB in all. */
export const largeStorage = process.env.EXPO_OS === 'android' ? inFiles : AsyncStorage;

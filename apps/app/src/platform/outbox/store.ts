import AsyncStorage from '@react-native-async-storage/async-storage';
import { forgetFile } from '../device/kept-files';
import type { OutboxItem } from './outbox';

// A key for each item, so that two tabs never write over each other's.
const PREFIX = 'rollbook.outbox.';

export const store = {
  async all() {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    const saved = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
    return saved.flatMap((text) => (text ? [JSON.parse(text) as OutboxItem] : []));
  },
  put: (item: OutboxItem) => AsyncStorage.setItem(PREFIX + item.id, JSON.stringify(item)),
  async remove({ id, attachments }: OutboxItem) {
    await AsyncStorage.removeItem(PREFIX + id);
    await Promise.allSettled(attachments.map(forgetFile));
  },
};

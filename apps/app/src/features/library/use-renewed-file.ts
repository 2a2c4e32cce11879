import { library, type LibraryDocument } from '@rollbook/contract/library';
import { call } from '@/platform/api';
import { useCommunity } from '@/platform/community';

/** A document's file, which gets a fresh address each time it is opened or downloaded. */
export function useRenewedFile({ id, file }: LibraryDocument) {
  const { slug } = useCommunity().community;
  return { ...file, renew: async () => (await call(library.get, { id }, { slug })).file };
}

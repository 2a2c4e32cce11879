import { notFound, type Reader } from '#platform';

type Naming = { provider: string };

export const findProvider = ({ settings }: Reader, { provider }: Naming) =>
  settings.identityProviders.find(({ id }) => id === provider);

export function getProvider(ctx: Reader, naming: Naming) {
  const provider = findProvider(ctx, naming);
  if (!provider) throw notFound('This server does not offer that way to sign in.');
  return provider;
}

/** A link outlives its provider's settings. */
export const nameOfProvider = (ctx: Reader, naming: Naming) =>
  findProvider(ctx, naming)?.name ?? naming.provider;

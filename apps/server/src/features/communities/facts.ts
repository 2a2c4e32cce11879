import { fact } from '#platform';

/** Whoever keeps amounts in the present currency refuses. */
export const currencyChanging = fact<undefined>('currencyChanging');

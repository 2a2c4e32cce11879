import Constants from 'expo-constants';

export interface Brand {
  name: string;
  scheme?: string;
  about?: string;
  color?: string;
  privacyPolicy?: string;
  /** Without one, the app asks. */
  server?: string;
  /** The slug of the only community that the app offers. */
  community?: string;
}

const { name, scheme, extra } = Constants.expoConfig ?? {};

/** Whose app this is, from `brand/brand.json`. */
export const BRAND = { name, scheme, ...extra?.brand } as Brand;

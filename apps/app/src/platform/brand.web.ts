import type { Brand } from './brand';

export const BRAND: Brand = { name: 'Rollbook' };

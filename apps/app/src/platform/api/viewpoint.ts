import { createContext, use } from 'react';
import { useUserId } from '../session/session';
import type { Viewpoint } from './cache';

/** The community that calls are made in. It comes from the address. */
export const CurrentSlug = createContext<string | undefined>(undefined);

export const useViewpoint = (): Viewpoint => ({ userId: useUserId(), slug: use(CurrentSlug) });

import { createContext, use } from 'react';

export const IsShown = createContext(true);

/** Whether no other screen covers this one. It follows a moment behind, so that a tap does not wait for both to draw again. */
export const useIsShown = () => use(IsShown);

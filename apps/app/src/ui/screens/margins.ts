import { createContext } from 'react';

/** The empty space around a screen's content. A list spreads into it, so that it scrolls wherever the pointer is. */
export const Margins = createContext({ side: 0, bottom: 0 });

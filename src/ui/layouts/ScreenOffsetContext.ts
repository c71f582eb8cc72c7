import { createContext } from 'react';

/** The distance from the top of the window to the top of every screen. */
export const ScreenOffsetContext = createContext(0);

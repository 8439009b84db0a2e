import { createContext } from 'react';

/** The height of the system bar that a screen's scroll view extends under. */
export const ScrollInsetContext = createContext(0);

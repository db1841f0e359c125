import { createContext, useContext } from 'react';

const LARGE_SCALE = 1.5;

export const TextScaleContext = createContext(1);

/** How much the system enlarges text. */
export const useTextScale = (): number => useContext(TextScaleContext);

/** Text is large enough that things side by side should stack, and ornaments should go. */
export const useLargeText = (): boolean => useTextScale() > LARGE_SCALE;

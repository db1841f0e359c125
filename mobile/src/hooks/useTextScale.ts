import { createContext, useContext } from 'react';

const LARGE_SCALE = 1.5;

export const TextScaleContext = createContext(1);

/** The `maxScale` of the nearest `TextScaleLimit`, or undefined if the system's scale is within it. */
export const CappedTextScaleContext = createContext<number | undefined>(undefined);

/** How much the system enlarges text. */
export const useTextScale = (): number => useContext(TextScaleContext);

/** The value for a text component's `maxFontSizeMultiplier`. */
export const useCappedTextScale = (): number | undefined => useContext(CappedTextScaleContext);

/** Text is large enough that things side by side should stack, and ornaments should go. */
export const useLargeText = (): boolean => useTextScale() > LARGE_SCALE;

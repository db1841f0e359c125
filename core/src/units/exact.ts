/** Whole millimetres from metres, or kilograms from tonnes. Floats misjudge exact fits. */
export const thousandths = (value: number): number => Math.round(value * 1000);

export const roundToThousandths = (value: number): number => thousandths(value) / 1000;

export const METRES_PER_INCH = 0.0254;
export const METRES_PER_YARD = 0.9144;
export const METRES_PER_MILE = 1609.344;
export const MPS_PER_MPH = METRES_PER_MILE / 3600;

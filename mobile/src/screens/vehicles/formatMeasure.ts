import { formatLength, formatWeight, type Units, type VehicleMeasure } from '@wide-berth/core';

export const formatMeasure = (measure: VehicleMeasure, value: number, units: Units): string =>
  measure === 'weightT' ? formatWeight(value) : formatLength(value, units, 'up');

import { ApiProperty } from '@nestjs/swagger';
import {
  allowedRange,
  formatAllowedRange,
  isAllowed,
  type Vehicle,
  VEHICLE_KINDS,
  type VehicleKind,
  type VehicleMeasure,
} from '@wide-berth/core';
import { IsBoolean, IsIn } from 'class-validator';

import { MayBeLeftOut, Satisfies } from '../../common/validation';

/** Applies the same limits as the app's vehicle form. */
function Measure(target: object, measure: VehicleMeasure): void {
  const { min, max } = allowedRange(measure);
  ApiProperty({ type: Number, minimum: min, maximum: max })(target, measure);
  Satisfies(
    (value, { kind }: Vehicle) => typeof value === 'number' && isAllowed(measure, value, kind),
    ({ kind }) => `a number, ${formatAllowedRange(measure, kind)}`,
  )(target, measure);
}

export class VehicleDto implements Vehicle {
  @ApiProperty({ enum: VEHICLE_KINDS }) @IsIn(VEHICLE_KINDS) kind!: VehicleKind;
  @Measure widthM!: number;
  @Measure heightM!: number;
  @Measure weightT!: number;
  @ApiProperty() @IsBoolean() towing!: boolean;
  @MayBeLeftOut() @Measure lengthM?: number;
}

import { applyDecorators } from '@nestjs/common';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import {
  type Avoidable,
  AVOIDABLES,
  MAX_EXCLUDED_ROADS,
  MAX_INCLUDED_ROADS,
  type RoutePlan,
  type RoutesRequest,
} from '@wide-berth/core';
import type { GeometryForm } from '@wide-berth/router';
import { Type } from 'class-transformer';
import {
  ArrayMaxSize,
  IsArray,
  IsBoolean,
  IsIn,
  IsISO8601,
  IsObject,
  IsString,
  Length,
  Matches,
  ValidateNested,
} from 'class-validator';

import { MayBeLeftOut, Satisfies } from '../../common/validation';
import { VehicleDto } from './vehicle.dto';

const MAX_TEXT_LENGTH = 100;
const MODES: RoutePlan['mode'][] = ['pretrip', 'enroute'];
const GEOMETRY_FORMS: GeometryForm[] = ['coordinates', 'polyline6'];

const ShortText = (): PropertyDecorator =>
  applyDecorators(
    ApiProperty({ minLength: 1, maxLength: MAX_TEXT_LENGTH }),
    IsString(),
    Length(1, MAX_TEXT_LENGTH),
  );

const Degrees = (minimum: number, maximum: number): PropertyDecorator =>
  applyDecorators(
    ApiProperty({ type: Number, minimum, maximum }),
    Satisfies(
      (value) => typeof value === 'number' && value >= minimum && value <= maximum,
      `a number from ${minimum} to ${maximum}`,
    ),
  );

const WayIds = (maxItems: number): PropertyDecorator =>
  applyDecorators(
    ApiProperty({ type: [String], maxItems }),
    IsArray(),
    ArrayMaxSize(maxItems),
    Matches(/^-?\d{1,19}$/, { each: true, message: '$property must hold way ids, as strings' }),
  );

const Part = (type: new () => object): PropertyDecorator =>
  applyDecorators(
    ApiProperty({ type }),
    IsObject(),
    ValidateNested(),
    Type(() => type),
  );

class RoutePlanDto implements RoutePlan {
  @ShortText() id!: string;
  @Degrees(-90, 90) originLat!: number;
  @Degrees(-180, 180) originLon!: number;
  @Degrees(-90, 90) destLat!: number;
  @Degrees(-180, 180) destLon!: number;
  @WayIds(MAX_INCLUDED_ROADS) includeWayIds!: string[];
  @WayIds(MAX_EXCLUDED_ROADS) excludeWayIds!: string[];
  @ApiProperty() @IsBoolean() avoidNarrow!: boolean;
  @ShortText() vehicleId!: string;
  @ApiProperty({ format: 'date-time' }) @IsISO8601() @ShortText() createdAt!: string;
  @ApiProperty({ enum: MODES }) @IsIn(MODES) mode!: RoutePlan['mode'];
  @MayBeLeftOut() @Degrees(0, 360) headingDeg?: number;

  @MayBeLeftOut()
  @ApiProperty({ enum: AVOIDABLES, isArray: true })
  @IsIn(AVOIDABLES, { each: true })
  @ArrayMaxSize(AVOIDABLES.length)
  @IsArray()
  avoid?: Avoidable[];
}

export class RoutesRequestDto implements RoutesRequest {
  @Part(RoutePlanDto) plan!: RoutePlanDto;
  @Part(VehicleDto) vehicle!: VehicleDto;
}

export class RoutesQueryDto {
  @ApiPropertyOptional({ enum: GEOMETRY_FORMS, default: 'coordinates' })
  @IsIn(GEOMETRY_FORMS)
  geometry: GeometryForm = 'coordinates';
}

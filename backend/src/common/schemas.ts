import { ApiProperty } from '@nestjs/swagger';
import { type ErrorBody, type LatLon, REFUSAL_CODES } from '@wide-berth/core';

export const NullableProperty = (
  type: NumberConstructor | StringConstructor,
  description?: string,
): PropertyDecorator => ApiProperty({ type, nullable: true, description });

export const LINE_SCHEMA = {
  type: 'array',
  description: 'Pairs of longitude and latitude.',
  items: { type: 'array', items: { type: 'number' }, minItems: 2, maxItems: 2 },
} as const;

export class LatLonDto implements LatLon {
  @ApiProperty() lat!: number;
  @ApiProperty() lon!: number;
}

export class ErrorDto implements ErrorBody {
  @ApiProperty({ example: 422 }) statusCode!: number;
  @ApiProperty({ description: `With a 422: ${REFUSAL_CODES.join(', ')}.` }) code!: string;
  @ApiProperty() message!: string;
}

import { ApiProperty } from '@nestjs/swagger';
import type { Cell } from '@wide-berth/core';
import { Transform } from 'class-transformer';

import { Satisfies } from '../../common/validation';

const MAX_REQUESTED_ZOOM = 22;

function GridNumber(maxOf: (tile: Cell) => number, rule: string): PropertyDecorator {
  return (target, name) => {
    ApiProperty({ type: 'integer', minimum: 0, description: rule })(target, name);
    Transform(({ value }) => (/^\d+$/.test(value) ? Number(value) : NaN))(target, name);
    Satisfies((value: number, tile: Cell) => value <= maxOf(tile), rule)(target, name);
  };
}

const lastOfGrid = ({ z }: Cell): number => 2 ** z - 1;

export class TileParamsDto implements Cell {
  @GridNumber(() => MAX_REQUESTED_ZOOM, `a zoom from 0 to ${MAX_REQUESTED_ZOOM}`)
  z!: number;

  @GridNumber(lastOfGrid, "a column of that zoom's grid")
  x!: number;

  @GridNumber(lastOfGrid, "a row of that zoom's grid")
  y!: number;
}

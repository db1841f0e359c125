import { ApiProperty } from '@nestjs/swagger';
import type { SpeedCamera } from '@wide-berth/core';

import { LatLonDto, NullableProperty } from '../../common/schemas';

export class SpeedCameraDto extends LatLonDto implements SpeedCamera {
  @ApiProperty() id!: string;
  @NullableProperty(Number) limitMph!: number | null;
  @NullableProperty(Number, 'Where it points, not whom it checks.') direction!: number | null;
}

import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import type {
  LonLat,
  ManeuverType,
  NearbyLimit,
  PlannedRoute,
  RoadLimit,
  RouteCamera,
  RoutePoint,
  RouteSegment,
  Step,
  TravelDirection,
} from '@wide-berth/core';

import { SpeedCameraDto } from '../../cameras/dto/camera.dto';
import { LatLonDto, LINE_SCHEMA, NullableProperty } from '../../common/schemas';
import { RoadFactsDto } from '../../roads/dto/road.dto';

const Line = (): PropertyDecorator =>
  ApiProperty({
    oneOf: [LINE_SCHEMA, { type: 'string', description: 'With geometry=polyline6.' }],
  });

const AlongRoute = (): PropertyDecorator =>
  ApiProperty({ description: 'Metres from the start of the route.' });

class RoutePointDto extends LatLonDto implements RoutePoint {
  @AlongRoute() atM!: number;
}

class RouteCameraDto extends SpeedCameraDto implements RouteCamera {
  @AlongRoute() atM!: number;
}

class StepDto extends RoutePointDto implements Step {
  @ApiProperty() instruction!: string;
  @ApiProperty({ type: String, example: 'roundabout' }) maneuverType!: ManeuverType;
  @ApiProperty({ description: 'To the next manoeuvre.' }) distanceM!: number;
  @NullableProperty(String) roadName!: string | null;
}

class RouteSegmentDto extends RoadFactsDto implements RouteSegment {
  @ApiProperty() lengthM!: number;
  @ApiProperty() durationS!: number;
  @ApiPropertyOptional({ description: 'What traffic adds.' }) delayS?: number;
  @ApiProperty({ enum: ['forward', 'backward'] }) direction!: TravelDirection;
  @ApiProperty({ description: "Metres from the way's first point." }) entryOffsetM!: number;
  @ApiProperty({ type: [Number], description: "First and last index in the candidate's geometry." })
  range!: [number, number];
}

class NearbyLimitDto extends LatLonDto implements NearbyLimit {
  @ApiProperty() osmWayId!: string;
  @NullableProperty(String) name!: string | null;
  @ApiProperty({ type: Object, example: { dimension: 'height', value: 3.505, signed: `11'6"` } })
  limit!: RoadLimit;
  @Line() geometry!: LonLat[];
}

class PlannedRouteDto implements PlannedRoute {
  @ApiProperty() id!: string;
  @ApiProperty() planId!: string;
  @ApiProperty() distanceM!: number;
  @ApiProperty({ description: 'In free-flowing traffic.' }) durationS!: number;
  @NullableProperty(Number, 'Null without live speeds.') trafficDurationS!: number | null;
  @Line() geometry!: LonLat[];
  @ApiProperty({ type: [StepDto] }) steps!: StepDto[];
  @ApiProperty({ type: [RouteSegmentDto] }) segments!: RouteSegmentDto[];
  @ApiProperty({ type: [RouteCameraDto] }) cameras!: RouteCameraDto[];
  @ApiProperty({ type: [RoutePointDto] }) passingPlaces!: RoutePointDto[];
  @ApiProperty({ type: [NearbyLimitDto] }) nearbyLimits!: NearbyLimitDto[];
}

class PlanNoticeDto {
  @ApiProperty({ example: 'include_dropped' }) code!: string;
  @ApiPropertyOptional() osmWayId?: string;
}

export class RoutesResponseDto {
  @ApiProperty({ type: [PlannedRouteDto], maxItems: 3 }) candidates!: PlannedRouteDto[];
  @ApiProperty({ type: [PlanNoticeDto] }) notices!: PlanNoticeDto[];
}

import { pointToTileFraction } from '@mapbox/tilebelt';

import { MapController } from './MapController';

const [WIDTH, HEIGHT] = [390, 844];
const HIGHLANDS = [-5.4, 56, -4.6, 58.6];
const DRIVING = { at: [-1, 52], headingDeg: 90, zoom: 16 };

function mounted(props = {}, beforeLayout = (_map) => {}) {
  const placeVehicle = jest.fn();
  const move = jest.fn();
  const map = new MapController(props, placeVehicle);
  beforeLayout(map);
  map.resized(WIDTH, HEIGHT);
  map.attached({ move });
  return {
    map,
    placeVehicle,
    pose: () => move.mock.lastCall[0],
    motion: () => move.mock.lastCall[1],
  };
}

function onScreen([lon, lat], { center, zoom }) {
  const [point, middle] = [
    pointToTileFraction(lon, lat, zoom),
    pointToTileFraction(...center, zoom),
  ];
  return {
    x: WIDTH / 2 + (point[0] - middle[0]) * 512,
    y: HEIGHT / 2 + (point[1] - middle[1]) * 512,
  };
}

describe('the camera', () => {
  it('fits a box between the insets, even when asked before the map has a size', () => {
    const { pose } = mounted({ insets: { top: 100, bottom: 400 } }, (map) =>
      map.fitBounds(HIGHLANDS),
    );
    expect(onScreen([-5, 58.6], pose()).y).toBeCloseTo(100 + 52);
    expect(onScreen([-5, 56], pose()).y).toBeCloseTo(HEIGHT - 400 - 32);
  });

  it('centres a point in what a side panel leaves clear', () => {
    const { map, pose } = mounted({ insets: { left: 190 } });
    map.moveTo([-1, 52], { zoom: 14 });
    expect(onScreen([-1, 52], pose()).x).toBeCloseTo(290);
  });

  it('copes with a box of no size, and with insets that cover everything', () => {
    const { map, pose } = mounted({ insets: { top: 600, bottom: 600 } });
    map.fitBounds([-1, 52, -1, 52]);
    expect(pose().zoom).toBe(16);
    map.fitBounds(HIGHLANDS);
    expect([pose().zoom, ...pose().center].every(Number.isFinite)).toBe(true);
  });
});

describe('following', () => {
  afterEach(() => jest.restoreAllMocks());

  it('glides heading up for about as long as fixes take to come', () => {
    const { map, pose, motion } = mounted();
    jest.spyOn(Date, 'now').mockReturnValueOnce(0).mockReturnValueOnce(1000);
    map.follow(DRIVING);
    map.follow(DRIVING);
    expect(pose()).toMatchObject({ center: DRIVING.at, bearing: 90, pitch: 45 });
    expect(motion()).toEqual({ easing: 'linear', durationMs: 1100 });
  });

  it("keeps the arrow on the camera's centre when the phone turns", () => {
    const { map, pose, placeVehicle } = mounted({ insets: { left: 100, bottom: 60 } });
    map.follow(DRIVING);
    map.resized(HEIGHT, WIDTH);
    const { left, right, top, bottom } = pose().padding;
    expect(placeVehicle).toHaveBeenLastCalledWith({
      x: (HEIGHT + left - right) / 2,
      y: (WIDTH + top - bottom) / 2,
    });
  });

  it('hands the vehicle back to the map when the user pans', () => {
    const props = { onUserMove: jest.fn(), onViewportChange: jest.fn() };
    const { map, placeVehicle } = mounted(props);
    map.follow(DRIVING);
    map.setOverlays({ position: DRIVING });
    map.settled({ zoom: 16 });
    expect(map.overlays.dataOf('position').features).toEqual([]);
    expect(props.onViewportChange).not.toHaveBeenCalled();

    map.gestureBegan();
    expect(map.overlays.dataOf('position').features).toHaveLength(1);
    expect(placeVehicle).toHaveBeenLastCalledWith(null);
    expect(props.onUserMove).toHaveBeenCalledTimes(1);
  });
});

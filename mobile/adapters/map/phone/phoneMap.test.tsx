import { LogManager } from '@maplibre/maplibre-react-native';
import { act, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { createPhoneMap } from '.';

// The library throws without its native half, so this checks the app's side of each call.
const mockCamera = { setStop: jest.fn() };
const mockSource = { getData: jest.fn() };
const mockMap = {
  getViewState: async () => ({ center: [-1, 52], zoom: 15, bounds: [-1.1, 51.9, -0.9, 52.1] }),
  queryRenderedFeatures: jest.fn(),
};

jest.mock('@maplibre/maplibre-react-native', () => {
  const react = jest.requireActual('react');
  const host = (name, handle) =>
    function Host({ ref, ...props }) {
      react.useImperativeHandle(ref, handle);
      return react.createElement(name, props);
    };
  return {
    Map: host('Map', () => mockMap),
    Camera: host('Camera', () => mockCamera),
    GeoJSONSource: host('Source', () => mockSource),
    Layer: 'Layer',
    LogManager: { onLog: jest.fn() },
  };
});
jest.mock('../assets', () => ({
  BUNDLED_FILES: { 'bold-0-255.pbf': 1 },
  JSON_FILES: { 'sprite.json': {} },
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: mockAssetFile.uri }) }) },
}));

const mockAssetFile = new File(Paths.cache, 'asset');

const getNativeProps = (type) => screen.UNSAFE_getByType(type).props;
const getSourceProps = (id) =>
  screen.UNSAFE_getAllByType('Source').find(({ props }) => props.id === id).props;

const createService = () =>
  createPhoneMap({
    backendUrl: 'https://backend.example',
    files: { getUri: (name) => `file:///documents/regions/${name}` },
  });

async function mountMap(props = {}) {
  const { MapView } = createService();
  const ref = createRef();
  render(<MapView ref={ref} accessibilityLabel="Map" scheme="light" {...props} />);
  await act(async () =>
    screen.root.props.onLayout({ nativeEvent: { layout: { width: 390, height: 844 } } }),
  );
  return ref.current;
}

const finishLoadingStyle = () => act(async () => getNativeProps('Map').onDidFinishLoadingStyle());

beforeEach(() => {
  jest.clearAllMocks();
  mockAssetFile.write('glyph data');
});

test('installs the glyphs and the sprite where the style looks for them', async () => {
  await mountMap();
  const { glyphs, sprite } = getNativeProps('Map').mapStyle;
  expect(await new File(glyphs.replace('{fontstack}-{range}', 'bold-0-255')).text()).toBe(
    'glyph data',
  );
  expect(await new File(`${sprite}.json`).text()).toBe('{}');
});

test('reads a region through a pmtiles file URL', async () => {
  await mountMap({ archives: [{ fileName: 'a.pmtiles', bbox: [-1, 52, 0, 53] }] });
  expect(getNativeProps('Map').mapStyle.sources['kept:a.pmtiles'].tiles).toEqual([
    'pmtiles://file:///documents/regions/a.pmtiles',
  ]);
});

test('defers a camera move until the style has loaded', async () => {
  const map = await mountMap();
  act(() => map.follow({ at: [-1, 52], headingDeg: 10, zoom: 16 }));
  expect(mockCamera.setStop).not.toHaveBeenCalled();
  await finishLoadingStyle();
  expect(mockCamera.setStop.mock.lastCall[0]).toMatchObject({ center: [-1, 52], zoom: 16 });
});

test('sets a new pitch before the zoom, on iOS only', async () => {
  const map = await mountMap();
  act(() => map.follow({ at: [-1, 52], headingDeg: 10, zoom: 16 }));
  await finishLoadingStyle();
  const earlierStops = mockCamera.setStop.mock.calls.flat().slice(0, -1);
  expect(earlierStops).toEqual(Platform.select({ ios: [{ pitch: 45, duration: 0 }], android: [] }));
});

test('reports the first viewport once the style has loaded', async () => {
  const onViewportChange = jest.fn();
  await mountMap({ onViewportChange });
  await finishLoadingStyle();
  expect(onViewportChange).toHaveBeenCalledWith({
    centre: [-1, 52],
    zoom: 15,
    bbox: [-1.1, 51.9, -0.9, 52.1],
  });
});

test('reports the road under a tap', async () => {
  const onRoadTap = jest.fn();
  const map = await mountMap({ onRoadTap });
  await finishLoadingStyle();
  const geometry = [
    [-1, 52],
    [-1, 53],
  ];
  act(() => map.setOverlays({ roads: [{ osmWayId: '7', status: 'narrow', geometry }] }));
  mockMap.queryRenderedFeatures.mockResolvedValue(
    JSON.parse(getSourceProps('roads').data).features.slice(0, 1),
  );
  await getNativeProps('Map').onPress({ nativeEvent: { point: [100, 200], lngLat: [-1, 52.5] } });
  expect(onRoadTap).toHaveBeenCalledWith('7', [-1, 52.5]);
});

describe('onRoadsDrawn', () => {
  const createRoads = () => [
    {
      osmWayId: '7',
      status: 'narrow',
      geometry: [
        [-1, 52],
        [-1, 53],
      ],
    },
  ];
  const getRevisionMarker = () => JSON.parse(getSourceProps('roads').data).features.at(-1);

  /** Sets new roads, then renders a frame whose tiles hold the markers that `selectMarkers` returns. */
  async function renderFrame(selectMarkers) {
    const onRoadsDrawn = jest.fn();
    const map = await mountMap({ onRoadsDrawn });
    await finishLoadingStyle();
    act(() => map.setOverlays({ roads: createRoads() }));
    const previous = getRevisionMarker();
    const roads = createRoads();
    act(() => map.setOverlays({ roads }));
    const features = selectMarkers({ previous, current: getRevisionMarker() });
    mockSource.getData.mockResolvedValue({ features });
    await getNativeProps('Map').onDidFinishRenderingFrameFully();
    return { onRoadsDrawn, roads };
  }

  test('is called once every tile holds the current roads', async () => {
    const { onRoadsDrawn, roads } = await renderFrame(({ current }) => [current, current]);
    expect(onRoadsDrawn.mock.lastCall[0]).toBe(roads);
  });

  test('is not called while a tile holds the previous roads', async () => {
    const { onRoadsDrawn } = await renderFrame(({ previous, current }) => [current, previous]);
    expect(onRoadsDrawn).not.toHaveBeenCalled();
  });

  test('is not called before any tile has loaded', async () => {
    const { onRoadsDrawn } = await renderFrame(() => []);
    expect(onRoadsDrawn).not.toHaveBeenCalled();
  });
});

// The flags are those that each platform's native view sends.
test.each([
  { move: 'a drag', userInteraction: true, animated: false, expectedCount: 1 },
  {
    move: 'a double-tap zoom',
    userInteraction: true,
    animated: Platform.OS === 'ios',
    expectedCount: 1,
  },
  {
    move: 'an animation by the app',
    userInteraction: Platform.OS === 'android',
    animated: true,
    expectedCount: 0,
  },
])(
  '$move calls onUserMove $expectedCount times',
  async ({ userInteraction, animated, expectedCount }) => {
    const onUserMove = jest.fn();
    await mountMap({ onUserMove });
    getNativeProps('Map').onRegionWillChange({ nativeEvent: { userInteraction, animated } });
    expect(onUserMove).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each([
  ['kept:a.pmtiles', ['a.pmtiles']],
  ['live', []],
])('a tile error logged for source %s reports the archives %j', (sourceId, expectedFileNames) => {
  const fileNames = [];
  createService().watchArchiveErrors((fileName) => fileNames.push(fileName));
  const [handleLog] = LogManager.onLog.mock.lastCall;
  handleLog({ message: `[Style]: Failed to load tile 8/135/73=>8 for source ${sourceId}: error` });
  expect(fileNames).toEqual(expectedFileNames);
});

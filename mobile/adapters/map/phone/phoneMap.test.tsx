import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { createPhoneMap } from '.';

// The library throws without its native half, so this checks the app's side of each call.
const mockCamera = { setStop: jest.fn() };
const mockMap = {
  getViewState: async () => ({ center: [-1, 52], zoom: 15, bounds: [-1.1, 51.9, -0.9, 52.1] }),
  queryRenderedFeatures: jest.fn(),
};
const mockWritten = new Set();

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
    GeoJSONSource: 'Source',
    Layer: 'Layer',
    LogManager: { onLog: jest.fn() },
  };
});
jest.mock('react-native-safe-area-context', () => ({ SafeAreaListener: 'SafeAreaListener' }));
jest.mock('../assets', () => ({
  BUNDLED_FILES: { 'bold-0-255.pbf': 1 },
  JSON_FILES: { 'sprite.json': {} },
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///bundle/1' }) }) },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(parent, name = '') {
      this.uri = `${parent.uri ?? parent}${name}`;
    }
    create() {}
    write = () => mockWritten.add(this.uri);
    copy = async (to) => mockWritten.add(to.uri);
  }
  return {
    Paths: { document: 'file:///documents/' },
    File: Entry,
    Directory: jest.fn((parent, name) => new Entry(parent, `${name}/`)),
  };
});

const native = (type) => screen.UNSAFE_getByType(type).props;
const source = (id) =>
  screen.UNSAFE_getAllByType('Source').find(({ props }) => props.id === id).props;

async function mount(props = {}) {
  const { MapView } = createPhoneMap({
    backendUrl: 'https://backend.example',
    files: { uri: (name) => `file:///documents/regions/${name}` },
  });
  const ref = createRef();
  render(<MapView ref={ref} accessibilityLabel="Map" scheme="light" {...props} />);
  await act(async () =>
    screen.root.props.onLayout({ nativeEvent: { layout: { width: 390, height: 844 } } }),
  );
  return ref.current;
}

const styleLoaded = () => act(async () => native('Map').onDidFinishLoadingStyle());

beforeEach(() => jest.clearAllMocks());

it('draws from files on the phone', async () => {
  await mount({ archives: [{ fileName: 'a.pmtiles', bbox: [-1, 52, 0, 53] }] });
  const { glyphs, sprite, sources } = native('Map').mapStyle;
  expect(mockWritten).toContain(glyphs.replace('{fontstack}-{range}', 'bold-0-255'));
  expect(mockWritten).toContain(`${sprite}.json`);
  expect(sources['kept:a.pmtiles'].tiles).toEqual([
    'pmtiles://file:///documents/regions/a.pmtiles',
  ]);
});

it('holds a move until the native map exists, and tilts before it zooms', async () => {
  const map = await mount();
  act(() => map.follow({ at: [-1, 52], headingDeg: 10, zoom: 16 }));
  expect(mockCamera.setStop).not.toHaveBeenCalled();
  await styleLoaded();
  expect(mockCamera.setStop.mock.calls.flat()).toMatchObject([
    { pitch: 45 },
    { center: [-1, 52], zoom: 16 },
  ]);
});

it('cancels the safe area that iOS adds to the camera', async () => {
  await mount();
  native('SafeAreaListener').onChange({ insets: { top: 59, right: 0, bottom: 0, left: 0 } });
  await styleLoaded();
  expect(mockCamera.setStop.mock.lastCall[0].padding.bottom).toBe(Platform.OS === 'ios' ? 59 : 0);
});

it('reports its first viewport, a tapped road, and only real gestures', async () => {
  const props = { onViewportChange: jest.fn(), onRoadTap: jest.fn(), onUserMove: jest.fn() };
  const map = await mount(props);
  await styleLoaded();
  expect(props.onViewportChange).toHaveBeenCalledWith({
    centre: [-1, 52],
    zoom: 15,
    bbox: [-1.1, 51.9, -0.9, 52.1],
  });

  act(() =>
    map.setOverlays({
      roads: [
        {
          osmWayId: '7',
          status: 'narrow',
          geometry: [
            [-1, 52],
            [-1, 53],
          ],
        },
      ],
    }),
  );
  mockMap.queryRenderedFeatures.mockResolvedValue(JSON.parse(source('roads').data).features);
  await native('Map').onPress({ nativeEvent: { point: [100, 200], lngLat: [-1, 52.5] } });
  expect(props.onRoadTap).toHaveBeenCalledWith('7', [-1, 52.5]);

  for (const animated of [true, false]) {
    native('Map').onRegionWillChange({ nativeEvent: { userInteraction: true, animated } });
  }
  expect(props.onUserMove).toHaveBeenCalledTimes(1);
});

import { act, renderHook, waitFor } from '@testing-library/react-native';
import { boxAround } from '@wide-berth/core';
import { Provider } from 'react-redux';

import { memoryServices } from '../../../test/memoryServices';
import { createAppStore } from '../../store';
import { MAX_ROADS_IN_VIEW, useRoadCells } from './useRoadCells';

const CENTRE = [-0.1, 51.5];
const CITY_VIEW = boxAround(CENTRE, { widthKm: 6, heightKm: 9 });
const STREET_VIEW = boxAround(CENTRE, { widthKm: 1, heightKm: 2 });

function renderRoadCells(roadCount) {
  const roads = Array.from({ length: roadCount }, () => ({ geometry: [CENTRE] }));
  const services = memoryServices({}, { roads });
  const store = createAppStore(services);
  const { result } = renderHook(useRoadCells, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  const loadCoverage = async (bbox) => {
    await act(async () => result.current.show(bbox));
    await waitFor(() => expect(result.current.coverage).not.toBe('loading'));
    return result.current.coverage;
  };
  return { backend: services.backend, loadCoverage };
}

test.each([
  [MAX_ROADS_IN_VIEW, 'complete'],
  [MAX_ROADS_IN_VIEW + 1, 'overview'],
])('a city view of %i roads has %s coverage', async (roadCount, expectedCoverage) => {
  expect(await renderRoadCells(roadCount).loadCoverage(CITY_VIEW)).toBe(expectedCoverage);
});

test('a street view is complete however dense its cells are', async () => {
  expect(await renderRoadCells(MAX_ROADS_IN_VIEW + 1).loadCoverage(STREET_VIEW)).toBe('complete');
});

test('zooming out from dense cells requests only the overview', async () => {
  const { backend, loadCoverage } = renderRoadCells(MAX_ROADS_IN_VIEW + 1);
  await loadCoverage(STREET_VIEW);
  const requestRoads = jest.spyOn(backend, 'roads');
  await loadCoverage(CITY_VIEW);
  expect(new Set(requestRoads.mock.calls.map(([, detail]) => detail))).toEqual(
    new Set(['overview']),
  );
});

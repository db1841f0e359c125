import sprite from '../../../assets/map/sprite.json';
import { OverlayStore } from './OverlayStore';
import { OVERLAY_SOURCE_IDS } from './sources';
import { tapTarget } from './taps';

const AT = [-1, 52];
const eastward = (lat) => [
  [-1.01, lat],
  [-1, lat],
  [-0.99, lat],
];

function drawn(overlays) {
  const store = new OverlayStore();
  store.set(overlays);
  return OVERLAY_SOURCE_IDS.flatMap((id) => store.dataOf(id).features);
}

describe('overlays', () => {
  it('redraws only what changed, so a fix leaves the route alone', () => {
    const store = new OverlayStore();
    const route = { id: 'a', geometry: eastward(52), label: '5 min' };
    store.set({ route, signs: [] });
    const redrawn = [];
    store.subscribe((id) => redrawn.push(id));

    store.set({ route, signs: [], position: { at: AT } });
    expect(redrawn).toEqual(['position']);

    store.set({ route: null });
    expect(redrawn).toEqual(['position', 'route', 'routeBubbles']);
    expect(store.dataOf('route').features).toEqual([]);
  });

  it('has an icon for every mark', () => {
    const icons = drawn({
      signs: ['height', 'width', 'weight', 'length', 'ban'].map((kind) => ({
        at: AT,
        kind,
        text: '',
      })),
      hazards: ['water', 'steep', 'bend', 'bridge', 'narrows', 'other'].map((symbol) => ({
        at: AT,
        symbol,
      })),
      pins: ['start', 'destination', 'home', 'work', 'saved'].map((kind) => ({
        at: AT,
        kind,
      })),
      includedRoads: [{ geometry: eastward(52) }],
      excludedRoads: [{ geometry: eastward(52) }],
      droppedPin: AT,
      cameras: [{ at: AT }],
      passingPlaces: [AT],
      turnArrow: eastward(52),
      position: { at: AT, headingDeg: 0 },
    }).flatMap(({ properties }) => properties.icon ?? []);
    expect(icons).toHaveLength(23);
    expect(Object.keys(sprite)).toEqual(expect.arrayContaining(icons));
  });

  it('leaves out lines and letters that a phone could not draw', () => {
    expect(drawn({ driven: [AT], turnArrow: [AT], includedRoads: [{ geometry: [] }] })).toEqual([]);
    const [pin] = drawn({ pins: [{ at: AT, kind: 'home', label: 'Tŷ Nain 🏠' }] });
    expect(pin.properties.text).toBe('Tŷ Nain');
  });

  it("puts a route's time where it parts from the others", () => {
    const detour = [
      [-1.01, 52],
      [-1.005, 52],
      [-1, 52],
      [-0.995, 52.02],
      [-0.99, 52],
    ];
    const features = drawn({
      route: { id: 'a', geometry: eastward(52) },
      otherRoutes: [{ id: 'b', geometry: detour, label: '9 min' }],
    });
    expect(features.find(({ properties }) => properties.text).geometry.coordinates).toEqual([
      -0.995, 52.02,
    ]);
  });
});

describe('a tap', () => {
  const road = (osmWayId, lat) => ({ osmWayId, status: 'narrow', geometry: eastward(lat) });
  const tap = (overlays) => tapTarget(drawn(overlays), AT, 15);
  const route = { id: 'chosen', geometry: eastward(52.0001) };

  it('picks the nearest road, or a sign that covers it', () => {
    const roads = [road('far', 52.0002), road('near', 51.99995)];
    expect(tap({ roads }).osmWayId).toBe('near');
    const signs = [{ osmWayId: 'signed', at: [-1, 52.00015], kind: 'ban', text: '' }];
    expect(tap({ roads, signs }).osmWayId).toBe('signed');
  });

  it('picks another route only where it has left the chosen one', () => {
    expect(tap({ route, otherRoutes: [{ ...route, id: 'other' }] }).routeId).toBeUndefined();
    expect(tap({ route, otherRoutes: [{ id: 'other', geometry: eastward(52) }] }).routeId).toBe(
      'other',
    );
  });

  it('picks a flagged stretch over the route beneath it', () => {
    expect(tap({ route, flagged: [road('lane', 52.0001)] }).osmWayId).toBe('lane');
  });

  it('picks nothing in a field', () => expect(tap({})).toEqual({}));
});

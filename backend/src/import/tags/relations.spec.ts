import { MAP_DATE, tagsOf } from '../../../test/tags/support';
import { isRoadNode, joinCameras, readCamera, readEnforcement, readTurnRestriction } from '.';

/** Members are written as `from:w1 via:n2`. */
const relationOf = (tags: string, members: string) => ({
  id: 1,
  tags: tagsOf(tags),
  members: members.split(' ').map((member) => {
    const [role, id] = member.split(':');
    return { role, type: id[0] === 'w' ? 'way' : 'node', ref: Number(id.slice(1)) };
  }),
});

describe('turn restrictions', () => {
  const PLACE = { fromWayId: 1, via: { nodeId: 2 }, toWayId: 3 };
  const MONDAY_MORNING = [[420, 600]];
  const read = (tags, members = 'from:w1 via:n2 to:w3') =>
    readTurnRestriction(relationOf(`type=restriction | ${tags}`, members), MAP_DATE);

  it.each([
    ['restriction=no_right_turn', [{ kind: 'no' }]],
    ['restriction=only_straight_on | except=bicycle;psv', [{ kind: 'only' }]],
    ['restriction=no_left_turn | except=psv;hgv', [{ kind: 'no', except: ['hgv'] }]],
    ['restriction=no_left_turn | except=motorcar', [{ kind: 'no', appliesTo: 'hgv' }]],
    ['restriction:hgv=no_left_turn', [{ kind: 'no', appliesTo: 'hgv' }]],
    ['type=restriction:caravan | restriction=no_u_turn', [{ kind: 'no', appliesTo: 'caravan' }]],
    ['restriction:conditional=no_u_turn @ (weight>7.5)', [{ kind: 'no', overWeightT: 7.5 }]],
    [
      'restriction:conditional=no_u_turn @ (Mo 07:00-10:00)',
      [{ kind: 'no', hours: MONDAY_MORNING }],
    ],
    ['restriction:conditional=no_u_turn @ rush hour', [{ kind: 'no' }]],
    [
      'restriction=no_u_turn | day_on=Monday | day_off=Tuesday | hour_on=07:00 | hour_off=10:00',
      [{ kind: 'no', hours: [...MONDAY_MORNING, [1860, 2040]] }],
    ],
    [
      'restriction=no_u_turn | restriction:conditional=none @ Su',
      [{ kind: 'no', hours: [[0, 8640]] }],
    ],
    ['restriction:bus=no_left_turn', []],
    ['type=restriction:bicycle | restriction=no_left_turn', []],
    ['type=route', []],
  ])('reads %s', (tags, rules) => {
    expect(read(tags)).toEqual(rules.map((rule) => ({ ...rule, ...PLACE })));
  });

  it('keeps via ways in order, and gives each approach its own restriction', () => {
    expect(read('restriction=no_entry', 'from:w1 from:w2 via:w8 via:w7 to:w3')).toEqual(
      [1, 2].map((fromWayId) => ({ kind: 'no', fromWayId, via: { wayIds: [8, 7] }, toWayId: 3 })),
    );
  });

  it('reports one that lacks a member', () => {
    expect(read('restriction=no_left_turn', 'from:w1 to:w3')).toBeNull();
  });
});

describe('cameras', () => {
  const cameraOf = (tags) =>
    readCamera({ id: 5, lon: 5, lat: 52, tags: tagsOf(`highway=speed_camera | ${tags}`) });
  const enforcementOf = (kind, members) =>
    readEnforcement(
      relationOf(`type=enforcement | enforcement=${kind} | maxspeed=50 mph`, members),
    );
  const locate = (id) => (id < 90 ? [id, 52] : undefined);

  it.each([
    ['maxspeed=30 mph | direction=-110', 30, 250],
    ['maxspeed=30 | direction=NE', null, 45],
    ['direction=forward', null, null],
  ])('reads %s', (tags, limitMph, direction) => {
    expect(cameraOf(tags)).toEqual({ id: '5', lon: 5, lat: 52, limitMph, direction });
  });

  it('keeps camera nodes, but not red-light or disused cameras', () => {
    expect(isRoadNode({ highway: 'speed_camera' })).toBe(true);
    expect(['enforcement=traffic_signals', 'disused=yes'].map(cameraOf)).toEqual([null, null]);
    expect(enforcementOf('traffic_signals', 'device:n5 from:n4')).toBeNull();
  });

  it('gives a camera in two relations one entry that checks both ways', () => {
    const relations = ['device:n5 from:n4 to:n6', 'device:n5 from:n6'].map((members) =>
      enforcementOf('maxspeed', members),
    );
    expect(joinCameras([cameraOf('')], relations, locate)).toEqual([
      {
        camera: { ...cameraOf(''), limitMph: 50 },
        checks: [
          { from: [4, 52], to: [6, 52] },
          { from: [6, 52], to: [5, 52] },
        ],
      },
    ]);
  });

  it("checks everyone where a relation's ends are missing from the extract", () => {
    const [entry] = joinCameras(
      [],
      [enforcementOf('maxspeed', 'device:n7 device:n98 from:n99')],
      locate,
    );
    expect(entry).toEqual({ camera: { id: '7', lon: 7, lat: 52, limitMph: 50, direction: null } });
  });

  it('lists the ways of an average-speed zone', () => {
    expect(enforcementOf('average_speed', 'from:n1 section:w2 section:w3 to:n4')).toMatchObject({
      zoneWayIds: [2, 3],
      deviceNodeIds: [],
    });
  });
});

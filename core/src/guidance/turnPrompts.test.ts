import { CAR, HGV } from '@wide-berth/dev/support/sampleVehicles';

import { drawnRoute } from '../../test/drawnRoute';
import { drive } from '../../test/drives';

test('a short trip is told in miles and yards, with road numbers as people say them', () => {
  const route = drawnRoute([
    { to: [0, 900], name: 'High Street' },
    { to: [5000, 900], ref: 'A303', speedMps: 20 },
    { to: [5000, 0], ref: 'B3212', step: { maneuverType: 'roundabout', exit: 4, exitM: 40 } },
    { to: [5000, -100], step: { maneuverType: 'mini_roundabout', turn: 'straight' } },
    { to: [5600, -100], name: 'Mill Lane' },
  ]);
  expect(drive(route, { vehicle: CAR }).said).toEqual([
    'Head north on High Street.',
    'In 300 yards, turn right onto the A three oh three.',
    'Turn right.',
    'Follow the A three oh three for three miles.',
    'In a quarter of a mile, at the roundabout, take the fourth exit onto the B three two one two.',
    'At the roundabout, take the fourth exit.',
    'In 300 yards, at the mini-roundabout, go straight on.',
    'At the mini-roundabout, go straight on, then turn left.',
    'Turn left onto Mill Lane.',
    'In 300 yards, you will reach your destination.',
    'You have arrived at your destination.',
  ]);
});

test('prompts come earlier at speed, and earlier again for a heavy vehicle', () => {
  const noticeM = (speedMps, vehicle, stage) => {
    const route = drawnRoute([
      { to: [0, 1500], speedMps },
      { to: [-200, 2500], speedMps, step: { maneuverType: 'fork' } },
    ]);
    return 1500 - drive(route, { vehicle }).about(`step 1 ${stage}`)[0].atM;
  };
  for (const stage of ['near', 'now']) {
    expect(noticeM(20, CAR, stage)).toBeGreaterThan(noticeM(9, CAR, stage));
    expect(noticeM(20, HGV, stage)).toBeGreaterThan(noticeM(20, CAR, stage));
  }
});

test('a motorway exit gets notice at two miles, and its lane', () => {
  const lanes = [true, false, false].map((use) => ({ turns: ['straight'], use }));
  const step = { maneuverType: 'slip_off', junctionRef: '26', towards: ['Newport'], lanes };
  const route = drawnRoute([
    { to: [0, 16_000], ref: 'M4', speedMps: 27 },
    { to: [-100, 16_300], step },
  ]);
  expect(
    drive(route)
      .about('step 1')
      .map(({ text }) => text),
  ).toEqual([
    'Follow the M four for ten miles.',
    'In two miles, at junction 26, take the exit on the left towards Newport.',
    'In half a mile, at junction 26, take the exit on the left towards Newport. Use the left lane.',
    'At junction 26, take the exit on the left.',
  ]);
});

test('a large roundabout stays on screen to its exit, which is called', () => {
  const route = drawnRoute([
    { to: [0, 500] },
    { to: [900, 500], step: { maneuverType: 'roundabout', exit: 3, exitM: 250 } },
  ]);
  const trip = drive(route);
  expect(trip.viewAt(700).step.exit).toBe(3);
  expect(trip.about('step 1 exit')).toMatchObject([{ text: 'Take this exit.' }]);
});

test('a close second turn is shown as "then"', () => {
  const route = drawnRoute([{ to: [0, 500] }, { to: [60, 500] }, { to: [60, 1500] }]);
  const trip = drive(route);
  expect(trip.viewAt(400).thenStep).toBe(route.steps[2]);
  expect(trip.viewAt(540).thenStep).toBeNull();
});

test('a turn soon after the start is spoken with the departure', () => {
  const route = drawnRoute([{ to: [0, 90] }, { to: [900, 90] }]);
  expect(drive(route).said[0]).toBe('Head north, then turn right.');
});

test('the same turn twice in quick succession is spoken with "again"', () => {
  const route = drawnRoute([{ to: [0, 500] }, { to: [80, 500] }, { to: [80, 0] }]);
  expect(drive(route).said).toContain('Turn right, then turn right again.');
});

test('lanes on the opposite side to a fork are not spoken', () => {
  const lanes = [false, true, true].map((use) => ({ turns: ['straight'], use }));
  const step = { maneuverType: 'fork', lanes };
  const route = drawnRoute([{ to: [0, 1500] }, { to: [-100, 2500], step }]);
  expect(drive(route).about('step 1 near')[0].text).toBe('In a quarter of a mile, keep left.');
});

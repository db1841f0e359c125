import { spokenClause, spokenInstruction, spokenRoad, writtenInstruction } from './wording';

const step = (maneuverType, fields = {}) => ({ maneuverType, roadName: null, ...fields });

test.each([
  ['Head north-east on Mill Lane', step('depart', { headingDeg: 50, roadName: 'Mill Lane' })],
  ['Head north', step('depart', { headingDeg: 350 })],
  [
    'Turn left onto the A48 (Chepstow Road)',
    step('turn', { turn: 'left', roadName: 'Chepstow Road', roadRef: 'A48' }),
  ],
  [
    'Bear right to stay on the B4237',
    step('turn', { turn: 'slight_right', roadRef: 'B4237', staysOnRoad: true }),
  ],
  ['At the end of the road, turn right', step('end_of_road', { turn: 'right' })],
  [
    'Keep left for the M48 towards Chepstow',
    step('fork', { turn: 'slight_left', roadRef: 'M48', towards: ['Chepstow'] }),
  ],
  [
    'Take the slip road on the left onto the M4 towards the West',
    step('slip_on', { turn: 'slight_left', roadRef: 'M4', towards: ['The West'] }),
  ],
  [
    'At junction 25A, take the exit on the left for the A4042 towards Newport and Cwmbran',
    step('slip_off', {
      turn: 'slight_left',
      junctionRef: '25A',
      roadRef: 'A4042',
      towards: ['Newport', 'Cwmbran', 'Caerleon'],
    }),
  ],
  ['Join the M4', step('merge', { roadRef: 'M4' })],
  [
    'At the roundabout, take the fourth exit onto the A205',
    step('roundabout', { exit: 4, roadRef: 'A205' }),
  ],
  ['Leave the roundabout onto Usk Way', step('roundabout', { roadName: 'Usk Way' })],
  ['At the mini-roundabout, turn right', step('mini_roundabout', { turn: 'right' })],
  [
    'At the mini-roundabout, go straight on',
    step('mini_roundabout', { turn: 'straight', roadName: 'High Street', staysOnRoad: true }),
  ],
  ['Make a U-turn to stay on the A40', step('uturn', { roadRef: 'A40', staysOnRoad: true })],
  ['Turn round where it is safe', step('uturn', { roadName: 'Mill Lane', turnRound: true })],
  ['Board the ferry, Corran - Ardgour', step('ferry_board', { roadName: 'Corran - Ardgour' })],
  ['Leave the ferry and follow the A861', step('ferry_leave', { roadRef: 'A861' })],
  ['Your destination is on the left', step('arrive', { turn: 'left' })],
  ['Arrive at your destination', step('arrive')],
])('%s', (words, maneuver) => {
  expect(writtenInstruction(maneuver)).toBe(words);
});

describe('speech', () => {
  const turn = step('turn', { turn: 'left', roadRef: 'A303', towards: ['Exeter'] });

  test('says road numbers aloud and leaves the screen unchanged', () => {
    expect(spokenInstruction(turn)).toBe('Turn left onto the A three oh three towards Exeter');
    expect(writtenInstruction(turn)).toBe('Turn left onto the A303 towards Exeter');
  });

  test('has a brief form to follow another prompt', () => {
    expect(spokenClause(turn, { brief: true })).toBe('turn left');
    expect(spokenClause(step('arrive'))).toBe('you will reach your destination');
  });

  test('leaves out the place once the driver is there', () => {
    const roundabout = step('roundabout', { exit: 2 });
    expect(spokenInstruction(roundabout, { atJunction: true })).toBe('Take the second exit');
  });

  test('names a road by number, then by name', () => {
    expect(spokenRoad({ roadName: 'London Road', roadRef: 'A30' })).toBe('the A thirty');
    expect(spokenRoad({ roadName: 'Mill Lane' })).toBe('Mill Lane');
    expect(spokenRoad({ roadName: null })).toBeNull();
  });
});

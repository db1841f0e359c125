import { sketch } from '../sketch';
import { aRoad, ONE_WAY, street, turnsOf } from './support';

test('a crossroads is a turn to each side and silence straight on', async () => {
  const map = await sketch(
    `
         N
         |
         |
    W----X----E
         |
         |
         S`,
    { ways: { WXE: aRoad('A47'), NXS: street('Mill Lane') } },
  );
  expect(turnsOf(map, 'W', 'N')).toEqual(['Turn left onto Mill Lane']);
  expect(turnsOf(map, 'S', 'E')).toEqual(['Turn right onto the A47']);
  expect(turnsOf(map, 'W', 'E')).toEqual([]);
});

test('the stem of a T is the end of the road', async () => {
  const map = await sketch(
    `
    W----X----E
         |
         |
         S`,
    { ways: { WXE: aRoad('A47'), XS: street('Mill Lane') } },
  );
  expect(turnsOf(map, 'S', 'W')).toEqual(['At the end of the road, turn left onto the A47']);
});

describe('a corner', () => {
  const corner = (ways) =>
    sketch(
      `
      A----B----C
           |
           |
           D`,
      { ways },
    );

  test('is silent with no choice, even if the name changes', async () => {
    const map = await corner({ AB: street('High Street'), BD: street('Church Lane') });
    expect(turnsOf(map, 'A', 'D')).toEqual([]);
  });

  test('is silent where only a drive goes straight on', async () => {
    const map = await corner({ ABD: street('High Street'), BC: { highway: 'service' } });
    expect(turnsOf(map, 'A', 'D')).toEqual([]);
  });

  test('is spoken both ways where the main road turns and a lane goes straight on', async () => {
    const map = await corner({ ABD: aRoad('A606'), BC: street('Mill Lane') });
    expect(turnsOf(map, 'A', 'D')).toEqual(['Turn right to stay on the A606']);
    expect(turnsOf(map, 'A', 'C')).toEqual(['Go straight on along Mill Lane']);
  });
});

describe('a fork', () => {
  const fork = (ways) =>
    sketch(
      `
                   L
      A------B
                   R`,
      { ways },
    );

  test('of equals needs a side', async () => {
    const map = await fork({ AB: aRoad('A30'), BL: aRoad('A30'), BR: aRoad('A303') });
    expect(turnsOf(map, 'A', 'L')).toEqual(['Keep left to stay on the A30']);
    expect(turnsOf(map, 'A', 'R')).toEqual(['Keep right for the A303']);
  });

  test('with a lane is spoken only to take the lane', async () => {
    const map = await fork({ ABL: aRoad('A30'), BR: street('Old Road') });
    expect(turnsOf(map, 'A', 'L')).toEqual([]);
    expect(turnsOf(map, 'A', 'R')).toEqual(['Bear right onto Old Road']);
  });
});

test.each([
  [10, ['Go straight on along North Road']],
  [40, ['At the end of the road, turn right onto the A47', 'Turn left onto North Road']],
])('a crossroads staggered by %i m', async (cellM, words) => {
  const map = await sketch(
    `
          N
          |
          |
    W----XY----E
         |
         |
         S`,
    { cellM, ways: { WXYE: aRoad('A47'), SX: street('South Road'), YN: street('North Road') } },
  );
  expect(turnsOf(map, 'S', 'N')).toEqual(words);
});

describe('a U-turn', () => {
  const carriageway = aRoad('A40', ONE_WAY);

  test('is not a right turn where two one-way arms rejoin', async () => {
    const map = await sketch(
      `
      A
                  X------E
      B`,
      { ways: { AX: carriageway, XB: carriageway, XE: aRoad('A40') } },
    );
    expect(turnsOf(map, 'A', 'B')).toEqual(['Make a U-turn to stay on the A40']);
  });

  test('through a gap in the central reservation is one step', async () => {
    const map = await sketch(
      `
      A------B------C
      F------E------D`,
      { ways: { ABC: carriageway, DEF: carriageway, BE: { highway: 'primary_link' } } },
    );
    expect(turnsOf(map, 'A', 'F')).toEqual(['Make a U-turn to stay on the A40']);
  });

  test('at a dead end asks the driver to find room', async () => {
    const map = await sketch('A---1---B', { ways: { AB: street('Mill Lane') } });
    expect(turnsOf(map, '1', 'A', { headingDeg: 90 })).toEqual(['Turn round where it is safe']);
  });
});

test('a filter lane across a corner is one turn', async () => {
  const map = await sketch(
    `
              N
              |
              |
              C
            / |
    W-------B-X----E`,
    {
      ways: {
        WBXE: aRoad('A47'),
        XCN: aRoad('A6003'),
        BC: { highway: 'primary_link', ...ONE_WAY },
      },
      relations: [
        {
          tags: { type: 'restriction', restriction: 'no_left_turn' },
          from: 'WBXE',
          via: 'X',
          to: 'XCN',
        },
      ],
    },
  );
  expect(map.route('W', 'N').ways).toContain('BC');
  expect(turnsOf(map, 'W', 'N')).toEqual(['Turn left onto the A6003']);
});

test('a side road that curves into a dual carriageway is a turn, though there is no choice', async () => {
  const map = await sketch(
    `
    W--------X---------E
                b

                 a


                 |
                 |
                 S`,
    { cellM: 3, ways: { EXW: aRoad('A40', ONE_WAY), SabX: street('Jackson Road') } },
  );
  expect(turnsOf(map, 'S', 'W')).toEqual(['Turn left onto the A40']);
});

test('one side of a grass triangle is one turn', async () => {
  const map = await sketch(
    `
    W----L-R----E

          B
          |
          |
          S`,
    { ways: { WLRE: aRoad('A47'), SBL: street('Mill Lane'), BR: street('Mill Lane') } },
  );
  expect(turnsOf(map, 'S', 'W')).toEqual(['Turn left onto the A47']);
  expect(turnsOf(map, 'S', 'E')).toEqual(['Turn right onto the A47']);
});

test('lane arrows belong to the junction at the end of their way', async () => {
  const map = await sketch(
    `
         M    N
         |    |
    A----B----X----E
              |
              S`,
    {
      ways: {
        ABX: aRoad('A47', { ...ONE_WAY, 'turn:lanes': 'left;through|through|right' }),
        XE: aRoad('A47'),
        BM: street('Early Turning'),
        NXS: aRoad('A6003'),
      },
    },
  );
  const lanesTo = (to) => map.route('A', to).steps[1].lanes?.map((lane) => lane.use);
  expect(lanesTo('N')).toEqual([true, false, false]);
  expect(lanesTo('S')).toEqual([false, false, true]);
  expect(lanesTo('M')).toBeUndefined();
});

test('a trip starts with a heading and ends on a side', async () => {
  const map = await sketch(
    `
           1
    A-----------B
           2`,
    { ways: { AB: street('Mill Lane') } },
  );
  const words = (from, to) => map.route(from, to).steps.map((step) => step.instruction);
  expect(words('A', '1')).toEqual(['Head east on Mill Lane', 'Your destination is on the left']);
  expect(words('B', '1')).toEqual(['Head west on Mill Lane', 'Your destination is on the right']);
  expect(words('A', '2')[1]).toBe('Your destination is on the right');
  expect(words('A', 'B')[1]).toBe('Arrive at your destination');
});

test('a ferry is boarded and left', async () => {
  const ferry = { route: 'ferry', motorcar: 'yes', duration: '00:10', name: 'Corran - Ardgour' };
  const map = await sketch('A---B~~~~~~~~C---D', {
    ways: { AB: aRoad('A82'), BC: ferry, CD: aRoad('A861') },
  });
  expect(turnsOf(map, 'A', 'D')).toEqual([
    'Board the ferry, Corran - Ardgour',
    'Leave the ferry and follow the A861',
  ]);
});

import { hex as contrast } from 'wcag-contrast';

import { darkTheme, lightTheme } from '.';

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('every ink in the %s theme reads at 4.5:1 on each of its grounds', (_, { colours, tones }) => {
  const grounds = [colours.page, colours.card, colours.well];
  const pairs = Object.values(tones).flatMap(({ ink, tint, solid }) => [
    [colours.onSolid, solid],
    ...[ink, colours.ink, colours.muted].flatMap((text) =>
      [...grounds, tint].map((ground) => [text, ground]),
    ),
  ]);
  expect(pairs.filter(([text, ground]) => contrast(text, ground) < 4.5)).toEqual([]);
});

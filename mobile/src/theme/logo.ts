/** A motorhome from the front with room on both sides. The app icon and splash are made from it. */
export const LOGO = {
  size: 100,
  corner: 23,
  ground: '#2563EB',
  shapes: [
    {
      fill: '#FFFFFF',
      path:
        'M40 24h20q9 0 9 9v33q0 4-3 4v4q0 2-2 2h-4q-2 0-2-2v-4H42v4q0 2-2 2h-4q-2 0-2-2v-4q-3 0-3-4V33q0-9 9-9z' +
        'M38 38q-2 0-2 2v10q0 2 2 2h24q2 0 2-2V40q0-2-2-2z' +
        'M36 61a3 3 0 1 0 6 0 3 3 0 1 0-6 0zM58 61a3 3 0 1 0 6 0 3 3 0 1 0-6 0z',
    },
    {
      fill: '#FCD34D',
      path: 'M25 41v18q0 2-1.7.7l-11-8.7q-1.2-1 0-2l11-8.7Q25 39 25 41zM75 41v18q0 2 1.7.7l11-8.7q1.2-1 0-2l-11-8.7Q75 39 75 41z',
    },
  ],
} as const;

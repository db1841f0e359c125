export const places = {
  title: 'Places',
  home: 'Home',
  work: 'Work',
  saved: 'Saved places',
  add: 'Add a place',
  set: 'Set {{name}}',
  unset: 'Add an address for one-tap routes',
  empty: {
    title: 'No saved places yet',
    message: 'Keep campsites, depots and favourite stops here.',
  },
  wayIn_one: 'Own way in: {{count}} road',
  wayIn_other: 'Own way in: {{count}} roads',
  menu: {
    route: 'Plan a route here',
    rename: 'Rename',
    move: 'Change address',
    forgetWayIn: 'Forget its way in',
  },
  rename: { title: 'Rename place', field: 'Name' },
  remove: { message: 'It will be removed from this device.' },
} as const;

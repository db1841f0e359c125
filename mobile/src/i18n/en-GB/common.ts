export const common = {
  appName: 'Wide Berth',
  back: 'Back',
  dismiss: 'Dismiss',
  cancel: 'Cancel',
  delete: 'Delete',
  deleteNamed: 'Delete {{name}}?',
  ok: 'OK',
  retry: 'Try again',
  save: 'Save',
  optionsFor: 'Options for {{name}}',
  tabs: {
    Explore: 'Map',
    Places: 'Places',
    Vehicles: 'Vehicles',
    Regions: 'Regions',
    Settings: 'Settings',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen stopped working. Your vehicles, places and trip are safe.',
  },
  failure: {
    offline: { title: 'No connection', message: 'Check your signal or Wi-Fi, then try again.' },
    timeout: {
      title: 'That took too long',
      message: 'There was no answer in 10 seconds. The signal may be weak.',
    },
    busy: { title: 'Wide Berth is busy', message: 'Wait a few seconds, then try again.' },
    failed: {
      title: 'Something went wrong',
      message: 'The fault is at our end. Please try again.',
    },
    outside_uk: {
      title: 'Outside the UK',
      message: 'Wide Berth covers UK roads only. Choose a place in the UK.',
    },
    no_road_nearby: {
      title: 'No road nearby',
      message: 'The map has no road near that point. Choose one closer to a road.',
    },
    no_route: {
      title: 'No route found',
      message: 'The map has no road or car ferry that joins these two places.',
    },
    area_too_large: { title: 'Area too large', message: 'Choose a smaller area.' },
  },
  storage: {
    readFailed: {
      title: 'Your saved data could not be read',
      message: 'Nothing has been changed. Try again, or restart the phone.',
    },
    writeFailed: {
      title: 'Your last change is not saved',
      message:
        'The phone may be out of space. Free some and try again, or the change will be lost when you close the app.',
      later: 'Later',
    },
    unreadable: {
      title: 'Some saved data could not be opened',
      damaged: 'These are damaged: {{kinds}}.',
      newer: 'These were saved by a newer version, so update the app to open them: {{kinds}}.',
      kept: 'They are kept on this device, and everything else is as you left it. Check your vehicle before you set off.',
    },
    kinds: {
      vehicle: 'a vehicle',
      place: 'a place',
      recent: 'a recent destination',
      avoidedRoad: 'an avoided road',
      settings: 'your settings',
      trip: 'your last trip',
      region: 'a region',
    },
  },
} as const;

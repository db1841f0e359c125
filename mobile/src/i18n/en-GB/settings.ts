export const settings = {
  title: 'Settings',
  units: {
    title: 'Units',
    imperial: 'Miles and feet',
    metric: 'Kilometres and metres',
    note: 'This changes the screen. The voice always uses miles and yards, as road signs do.',
  },
  routes: {
    title: 'Routes',
    avoidNarrow: 'Avoid narrow roads by default',
    avoidNarrowHint: 'Put the widest route first, even when it takes longer.',
  },
  driving: {
    title: 'While driving',
    voice: 'Voice guidance',
    voiceHint: 'Spoken turns and warnings, in British English.',
    cameras: 'Camera alerts',
    camerasHint: 'Warn of mapped speed cameras on your route.',
  },
  voiceTest: {
    label: 'Test the voice',
    hint: 'Check the volume before you set off.',
    words: 'In a quarter of a mile, turn left. Single track for half a mile after this turn.',
    failed: 'The voice is not available',
    failedHint:
      'Check that this device has a British English voice. Turns will still show on screen.',
  },
  avoided: {
    title: 'Roads you always avoid',
    count_zero: 'None yet',
    count_one: '{{count}} road',
    count_other: '{{count}} roads',
    note: 'Every trip keeps off these roads wherever there is another way. Tap one to see it on the map.',
    stretch: 'A stretch of {{distance}}',
    allow: 'Stop avoiding {{name}}',
    confirm: {
      title: 'Stop avoiding {{name}}?',
      message: 'Routes may use it again.',
      action: 'Stop avoiding',
    },
    empty: {
      title: 'No roads avoided',
      message: 'Tap a road on the map to keep off it on every trip.',
    },
  },
  clear: {
    label: 'Clear all local data',
    title: 'Clear all local data?',
    message:
      'Your vehicles, places, settings and downloaded regions will be deleted from this device. This cannot be undone.',
    confirm: 'Clear everything',
    failed: 'Some data could not be cleared',
    failedHint: 'Restart the app and clear it again.',
  },
  about: {
    title: 'About',
    row: 'About Wide Berth',
    rowHint: 'Safety, privacy and data credits',
    version: 'Version {{version}}',
    privacy: {
      title: 'Privacy',
      device: {
        label: 'Your data stays here',
        hint: 'Vehicles, places, settings and trips are kept on this device. There is no account, advertising or tracking.',
      },
      server: {
        label: 'Our server keeps nothing',
        hint: 'It is sent what you search for, the area on screen, your vehicle’s size and the ends of a trip, only so that it can answer. It stores and logs none of them.',
      },
    },
    credits: {
      title: 'Data credits',
      map: {
        label: 'Roads and map',
        hint: '© OpenStreetMap contributors, under the Open Database Licence. See openstreetmap.org/copyright.',
      },
      postcodes: {
        label: 'Postcodes',
        hint: 'Contains Ordnance Survey and National Statistics data © Crown copyright and database right, and Royal Mail data © Royal Mail copyright and database right.',
      },
      software: {
        label: 'Drawing',
        hint: 'MapLibre (BSD licence), Noto Sans (SIL Open Font Licence), Material Design Icons (Apache licence) and Ionicons (MIT licence).',
      },
    },
  },
} as const;

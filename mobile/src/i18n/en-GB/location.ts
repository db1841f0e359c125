export const location = {
  openSettings: 'Open settings',
  allow: 'Allow location',
  undetermined: {
    title: 'Show where you are',
    message: 'Wide Berth needs your location to guide you.',
  },
  denied: {
    title: 'Location is off',
    message: 'Navigation cannot start until you allow location for Wide Berth.',
  },
  approximate: {
    title: 'Precise location is off',
    message: 'Navigation cannot start until you allow precise location for Wide Berth.',
  },
  browser: {
    title: 'Allow location in your browser',
    message: 'Open the site settings beside the address bar, and set Location to Allow.',
    done: 'Done',
  },
  tracking: {
    title: 'Wide Berth is guiding you',
    body: 'Your location is used until the trip ends.',
  },
  trackingFailed: {
    title: 'Keep Wide Berth on screen',
    message: 'The phone refused guidance in the background. Check that its location is on.',
  },
} as const;

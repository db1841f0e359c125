export const onboarding = {
  progress: 'Step {{step}} of {{steps}}',
  welcome: {
    tagline: 'UK routes that keep you off narrow lanes and away from low or weak bridges.',
    accept: 'I understand',
  },
  disclaimer: {
    title: 'Before you drive',
    signs: {
      label: 'Road signs come first',
      hint: 'Always follow road signs and local conditions, whatever the app says.',
    },
    gaps: {
      label: 'The map has gaps',
      hint: 'Widths, restrictions, cameras and speed limits may be missing or out of date. We mark what is not known.',
    },
    clearance: {
      label: 'Clearance is not guaranteed',
      hint: 'This is an aid to your judgement. It is not complete HGV routing.',
    },
    size: {
      label: 'Use your real size',
      hint: 'Routes are checked against the width, height and weight that you enter.',
    },
  },
  vehicle: {
    title: 'What are you driving?',
    lead: 'Enter your real measurements. Planning starts once your vehicle is saved.',
  },
  location: {
    title: 'Start from where you are',
    lead: 'Wide Berth needs your location to show you on the map and to guide you turn by turn.',
    privacy:
      'There is no account. Our server uses your position only to answer you, and never stores it.',
    allow: 'Allow location',
    skip: 'Not now',
  },
} as const;

export { common } from './common';
export { onboarding } from './onboarding';
export { vehicles } from './vehicles';
export { places } from './places';
export { settings } from './settings';
export { location } from './location';
export { navigation } from './navigation';

import { browserServices } from '@wide-berth/mobile/adapters/browserServices';

import { startDevApp } from './app/startDevApp';

const choices = new URLSearchParams(window.location.search);

startDevApp(browserServices, {
  listOfRoads: choices.get('map') === 'list',
  realLocation: choices.get('location') === 'real',
});

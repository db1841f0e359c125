import { phoneServices } from '@wide-berth/mobile/adapters/phoneServices';

import { startDevApp } from './app/startDevApp';

startDevApp(phoneServices);

import { registerRootComponent } from 'expo';

import { secureBackendUrl } from './adapters/backend/backendUrl';
import { phoneServices } from './adapters/phoneServices';
import { createApp } from './src/createApp';

registerRootComponent(
  createApp(phoneServices(secureBackendUrl(process.env.EXPO_PUBLIC_BACKEND_URL))),
);

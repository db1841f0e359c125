import { registerRootComponent } from 'expo';

import { secureBackendUrl } from './adapters/backend/backendUrl';
import { browserServices } from './adapters/browserServices';
import { createApp } from './src/createApp';

registerRootComponent(
  createApp(browserServices(secureBackendUrl(process.env.EXPO_PUBLIC_BACKEND_URL))),
);

import { registerRootComponent } from 'expo';

import { secureBackendUrl } from './adapters/backend/backendUrl';
import { phoneServices } from './adapters/phoneServices';
import { withReloadOnRemount } from './adapters/withReloadOnRemount';
import { createApp } from './src/createApp';

const App = createApp(phoneServices(secureBackendUrl(process.env.EXPO_PUBLIC_BACKEND_URL)));

registerRootComponent(withReloadOnRemount(App));

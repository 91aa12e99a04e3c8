import { registerRootComponent } from 'expo';

import registerBackgroundTask from './src/adapters/backgroundTask';
import createConnectivity from './src/adapters/connectivity';
import DatePicker from './src/adapters/DatePicker';
import keychain from './src/adapters/keychain';
import linking from './src/adapters/linking';
import location from './src/adapters/location';
import MapView from './src/adapters/MapView';
import notifications from './src/adapters/notifications';
import photoFiles from './src/adapters/photoFiles';
import photoPicker from './src/adapters/photoPicker';
import App from './src/App';
import createRuntime from './src/runtime/createRuntime';
import { deliverMissedNotifications } from './src/runtime/messaging/notificationDelivery';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the server address when the bundle is built');

const runtimePromise = createRuntime({
  apiUrl,
  adapters: {
    connectivity: createConnectivity(apiUrl),
    DatePicker,
    keychain,
    linking,
    location,
    MapView,
    notifications,
    photoFiles,
    photoPicker,
  },
});

registerBackgroundTask(async () => {
  const { session } = await runtimePromise;
  await deliverMissedNotifications(session.getAccount());
});

registerRootComponent(() => <App runtimePromise={runtimePromise} />);

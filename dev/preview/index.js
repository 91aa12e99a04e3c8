import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import App from '../../src/App';
import createRuntime from '../../src/runtime/createRuntime';
import connectivity from './adapters/connectivity';
import DatePicker from './adapters/DatePicker';
import keychain from './adapters/keychain';
import linking from './adapters/linking';
import location from './adapters/location';
import MapView from './adapters/MapView';
import notifications from './adapters/notifications';
import photoFiles from './adapters/photoFiles';
import photoPicker from './adapters/photoPicker';

const runtimePromise = createRuntime({
  // Each end-to-end test starts its own server, and sets this global to its address.
  apiUrl: window.thikanaApiUrl ?? process.env.EXPO_PUBLIC_API_URL,
  adapters: { connectivity, DatePicker, keychain, linking, location, MapView, notifications, photoFiles, photoPicker },
});

registerRootComponent(() => <App runtimePromise={runtimePromise} />);

// uuid needs this polyfill before its first import.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';
import { createRuntime } from './src/runtime/createRuntime';

// Babel inlines both variables. metro.config.js refuses a release without an https server.
const config = {
  serverUrl: process.env.WATTKEEP_SERVER_URL ?? 'http://127.0.0.1:8080',
  stationUrl: process.env.WATTKEEP_STATION_URL ?? 'http://192.168.4.1',
};

// The runtime lives outside the component tree, so alerts continue when Android unmounts it.
const runtime = createRuntime(createNativeServices(config.serverUrl), config);

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);

// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { registerPressHandlers } from './src/services/native/alerts/pressEvents';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

registerPressHandlers();
AppRegistry.registerComponent(appName, () => Root);

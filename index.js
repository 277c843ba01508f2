import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native-services';

if (!Config.API_URL?.startsWith('https://')) {
  throw new Error(
    `API_URL in .env.production must be an https URL, got ${Config.API_URL}`,
  );
}

const services = createNativeServices(Config.API_URL);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

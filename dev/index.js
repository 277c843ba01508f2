import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/services/native-services';
import { DevApp } from './DevApp';
import { createFakeBilling } from './FakeBilling';
import { FakePush } from './FakePush';

const nativeServices = createNativeServices(
  Config.API_URL ?? 'http://localhost:8000',
);
const services = {
  ...nativeServices,
  push: new FakePush(),
  billing: createFakeBilling(nativeServices.apiUrl, nativeServices.credentials),
};

AppRegistry.registerComponent(appName, () => () => (
  <DevApp services={services} banners="all" />
));

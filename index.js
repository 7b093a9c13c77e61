import 'react-native-gesture-handler';
import 'react-native-get-random-values';
import '@bacons/text-decoder/install';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { PickerSheet } from './src/components/form/PickerSheet';
import { createNativeServices } from './src/services/native/createNativeServices';
import { startApp } from './src/store/startApp';

const services = createNativeServices(PickerSheet);
const store = startApp(services);

function PhoneApp() {
  return <App services={services} store={store} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);

import 'react-native-gesture-handler';
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createServices} from './src/services/createServices';
import {createAppStore} from './src/store/createAppStore';
import {subscribeToNotificationEvents} from './src/store/thunks/notificationThunks';

// The screens and the background handlers share this one store. A headless
// start on Android runs this file and never mounts App.
const services = createServices();
const store = createAppStore(services);
store.dispatch(subscribeToNotificationEvents());

const Root = () => <App services={services} store={store} />;

AppRegistry.registerComponent(appName, () => Root);

import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App.jsx';
import { name as appName, serverUrl } from './app.json';
import * as nativeAdapters from './src/adapters/index.js';

const config = { serverUrl: serverUrl.replace(/\/$/, '') };
const Root = () => <App adapters={nativeAdapters} config={config} />;

AppRegistry.registerComponent(appName, () => Root);

import 'react-native-get-random-values';
import { AppRegistry, TurboModuleRegistry } from 'react-native';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import App from '../../App.jsx';
import { name as appName } from '../../app.json';
import * as nativeAdapters from '../../src/adapters/index.js';
import TestLogins from '../TestLogins.jsx';
import { DEVICE_API_PORT } from './apiPort.js';

/** A native connection outlives a reload of the JavaScript, and its database then refuses to open. */
function reopenDatabase(name) {
  try {
    NitroSQLite.native.close(name);
  } catch {
    // The database was not open.
  }
  return nativeAdapters.sqlite.openDatabase(name);
}

const { scriptURL } =
  TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const config = {
  serverUrl: `http://${new URL(scriptURL).hostname}:${DEVICE_API_PORT}`,
  SignInFooter: TestLogins,
};
const adapters = {
  ...nativeAdapters,
  sqlite: { openDatabase: reopenDatabase },
};
const Root = () => <App adapters={adapters} config={config} />;

AppRegistry.registerComponent(appName, () => Root);

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** The app uses `getItem`, `setItem`, `removeItem` and `getAllKeys`. */
export const keyValueStorage = createAsyncStorage('sightglass');

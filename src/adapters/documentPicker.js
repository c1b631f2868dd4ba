import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

const TSV_TYPE = Platform.select({
  ios: 'public.tab-separated-values-text',
  android: 'text/tab-separated-values',
});

const TYPES_BY_KIND = {
  pdf: [types.pdf],
  spreadsheet: [types.csv, TSV_TYPE, types.plainText, types.xls, types.xlsx],
  image: [types.images],
};

export const documentPicker = {
  /** Resolves `{uri, name, size}` of a temporary copy of the chosen file, or null when the picker is cancelled. */
  async pickFile({ kind }) {
    try {
      const [file] = await pick({ type: TYPES_BY_KIND[kind] });
      const [copy] = await keepLocalCopy({
        // A cloud provider's file name may contain a slash.
        files: [{ uri: file.uri, fileName: 'picked-file' }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`The file could not be opened: ${copy.copyError}`);
      }
      return { uri: copy.localUri, name: file.name ?? 'file', size: file.size };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};

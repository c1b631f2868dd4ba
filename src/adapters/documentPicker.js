import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

const TYPES_BY_KIND = {
  pdf: [types.pdf],
  spreadsheet: [types.csv, types.plainText, types.xls, types.xlsx],
  image: [types.images],
};

export const documentPicker = {
  /** Resolves `{uri, name, size}` of a temporary copy of the chosen file, or null when the picker is cancelled. */
  async pickFile({ kind }) {
    try {
      const [file] = await pick({ type: TYPES_BY_KIND[kind] });
      const name = file.name ?? 'file';
      const [copy] = await keepLocalCopy({
        files: [{ uri: file.uri, fileName: name }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`The file could not be opened: ${copy.copyError}`);
      }
      return { uri: copy.localUri, name, size: file.size };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};

import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

const { fs } = BlobUtil;

/** Resolves false when the user is known to have cancelled. */
async function openShareSheet(options) {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  // Android reports a cancellation whenever the receiving app sets no result, as most mail apps do.
  return success || Platform.OS === 'android';
}

export const shareSheet = {
  /** Shares a copy: Android's file provider serves only the cache directory, and recipients see the file's own name. */
  async shareFile({ uri, fileName, mimeType }) {
    const copyPath = `${fs.dirs.CacheDir}/${fileName}`;
    if (await fs.exists(copyPath)) {
      await fs.unlink(copyPath);
    }
    await fs.cp(uri.replace('file://', ''), copyPath);
    return openShareSheet({
      url: encodeURI(`file://${copyPath}`),
      type: mimeType,
    });
  },

  shareText: ({ subject, text, email }) =>
    openShareSheet({ subject, message: text, email }),
};

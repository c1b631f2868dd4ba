import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

// iOS moves the documents directory at each app update, so stored paths are relative to it.
const resolvePath = path => `${fs.dirs.DocumentDir}/${path}`;

async function prepareTarget(path) {
  const absolutePath = resolvePath(path);
  await fs
    .mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')))
    .catch(error => {
      if (error.code !== 'EEXIST') {
        throw error;
      }
    });
  return absolutePath;
}

async function measureSize({ type, path, size }) {
  if (type !== 'directory') {
    return Number(size);
  }
  const sizes = await Promise.all((await fs.lstat(path)).map(measureSize));
  return sizes.reduce((total, entrySize) => total + entrySize, 0);
}

async function awaitResponse(task, signal) {
  signal.addEventListener('abort', () => task.cancel());
  const response = await task;
  const { status, headers } = response.info();
  return { response, status, headers };
}

export const fileSystem = {
  exists: path => fs.exists(resolvePath(path)),
  getUri: async path => `file://${resolvePath(path)}`,
  readText: path => fs.readFile(resolvePath(path), 'utf8'),
  readBase64: path => fs.readFile(resolvePath(path), 'base64'),
  writeBase64: async (path, base64) =>
    fs.writeFile(await prepareTarget(path), base64, 'base64'),
  importFile: async (sourceUri, path) =>
    fs.mv(
      decodeURIComponent(sourceUri.replace('file://', '')),
      await prepareTarget(path),
    ),
  move: async (sourcePath, path) =>
    fs.mv(resolvePath(sourcePath), await prepareTarget(path)),

  async remove(path) {
    if (await fs.exists(resolvePath(path))) {
      await fs.unlink(resolvePath(path));
    }
  },

  getSize: async path =>
    (await fs.exists(resolvePath(path)))
      ? measureSize(await fs.stat(resolvePath(path)))
      : 0,

  async download({ url, path, headers, signal, onProgress }) {
    const task = BlobUtil.config({ path: await prepareTarget(path) }).fetch(
      'GET',
      url,
      headers,
    );
    task.progress((received, total) => onProgress(received / total));
    const { response, ...result } = await awaitResponse(task, signal);
    return result;
  },

  async upload({ url, path, fileName, fields, headers, signal, onProgress }) {
    const task = BlobUtil.fetch(
      'POST',
      url,
      { ...headers, 'Content-Type': 'multipart/form-data' },
      [
        ...Object.entries(fields).map(([name, data]) => ({ name, data })),
        {
          name: 'file',
          filename: fileName,
          data: BlobUtil.wrap(resolvePath(path)),
        },
      ],
    );
    task.uploadProgress((written, total) => onProgress(written / total));
    const { response, ...result } = await awaitResponse(task, signal);
    return { ...result, text: await response.text() };
  },
};

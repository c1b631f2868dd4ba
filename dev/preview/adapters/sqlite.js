const LOCK_TIMEOUT_MS = 3000;

/** Resolves the function that releases the lock. Only one tab can open a database's file pool. */
const acquireLock = name =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(
        name,
        { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) },
        () => new Promise(releaseLock => resolve(releaseLock)),
      )
      .catch(() =>
        reject(
          new Error(
            'This account is open in another browser tab. Close that tab, then retry.',
          ),
        ),
      );
  });

export const sqlite = {
  async openDatabase(name) {
    const releaseLock = await acquireLock(name);
    const worker = new Worker(new URL('./sqliteWorker.js', import.meta.url), {
      type: 'module',
    });
    const pendingCalls = new Map();
    let nextId = 0;

    worker.onmessage = ({ data: { id, result, errorMessage } }) => {
      const { resolve, reject } = pendingCalls.get(id);
      pendingCalls.delete(id);
      return errorMessage ? reject(new Error(errorMessage)) : resolve(result);
    };
    const callWorker = (method, ...parameters) =>
      new Promise((resolve, reject) => {
        pendingCalls.set(++nextId, { resolve, reject });
        worker.postMessage({ id: nextId, method, parameters });
      });
    const stopWorker = () => {
      worker.terminate();
      releaseLock();
    };

    await callWorker('open', name).catch(error => {
      stopWorker();
      throw error;
    });
    return {
      query: (...parameters) => callWorker('query', ...parameters),
      runBatch: statements => callWorker('runBatch', statements),
      close: () => callWorker('close').finally(stopWorker),
    };
  },
};

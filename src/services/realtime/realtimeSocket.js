import { ERROR_CLOSE_CODE_BASE } from '@sightglass/domain/realtime/protocol';
import { ApiError, createOfflineError } from '../apiError.js';

const PING_INTERVAL_MS = 2000;
// A lost or congested link often raises no error, so this long without a server message ends the connection.
const IDLE_TIMEOUT_MS = 15_000;

/**
 * Opens one connection to `path` and authenticates it. `onMessage` receives each server message; a `speech` message
 * includes its `wavBytes`. `closed` resolves after `close()`, and otherwise rejects with an ApiError.
 */
export function openRealtimeSocket({
  apiClient,
  path,
  startFields,
  onMessage,
}) {
  const socket = new WebSocket(
    apiClient.serverUrl.replace(/^http/, 'ws') + path,
  );
  socket.binaryType = 'arraybuffer';
  let idleTimer;
  let pingTimer;
  let speechMessage;
  let serverError;
  let settleClosed;
  const closed = new Promise((resolve, reject) => {
    settleClosed = error => (error ? reject(error) : resolve());
  });

  const sendData = data =>
    socket.readyState === WebSocket.OPEN && socket.send(data);
  const sendMessage = message => sendData(JSON.stringify(message));

  function close(error) {
    clearTimeout(idleTimer);
    clearTimeout(pingTimer);
    socket.onmessage = null;
    socket.onclose = null;
    // React Native on Android cannot close a socket before it has opened.
    socket.onopen = () => socket.close();
    socket.close();
    settleClosed(error);
  }

  function restartIdleTimer() {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => close(createOfflineError()), IDLE_TIMEOUT_MS);
  }

  function handleTextMessage(message) {
    // At most one ping is unanswered, so a growing backlog of audio also leads to the idle timeout.
    if (message.type === 'ready' || message.type === 'pong') {
      pingTimer = setTimeout(sendMessage, PING_INTERVAL_MS, { type: 'ping' });
    }
    if (message.type === 'speech') {
      speechMessage = message;
    } else if (message.type === 'error') {
      serverError = message.error;
    } else {
      onMessage(message);
    }
  }

  socket.onopen = () =>
    sendMessage({ type: 'start', token: apiClient.token, ...startFields });
  socket.onmessage = ({ data }) => {
    restartIdleTimer();
    if (typeof data === 'string') {
      handleTextMessage(JSON.parse(data));
    } else {
      onMessage({ ...speechMessage, wavBytes: new Uint8Array(data) });
    }
  };
  socket.onclose = ({ code }) =>
    close(
      serverError && code > ERROR_CLOSE_CODE_BASE
        ? new ApiError(
            code - ERROR_CLOSE_CODE_BASE,
            serverError.code,
            serverError.message,
          )
        : createOfflineError(),
    );
  restartIdleTimer();

  return { closed, sendData, sendMessage, close };
}

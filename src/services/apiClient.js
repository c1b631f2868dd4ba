import { API_RESPONSE_HEADER } from '@sightglass/domain/protocol';
import axios from 'axios';
import {
  ApiError,
  createOfflineError,
  createTimeoutError,
} from './apiError.js';

const DEFAULT_TIMEOUT_MS = 20_000;

/**
 * Creates the backend client. Its methods take axios options, resolve the response body and throw an ApiError.
 *
 * @param {(isReachable: boolean) => void} [onReachability] called with the outcome of each request
 * @param {() => void} [onUnauthorized] called when the server refuses `token`
 */
export function createApiClient({
  serverUrl,
  token,
  onReachability,
  onUnauthorized,
}) {
  const authHeaders = token ? { Authorization: `Bearer ${token}` } : {};
  const http = axios.create({
    baseURL: serverUrl,
    headers: authHeaders,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  /** Returns the error for a request that got no response from our server. */
  function reportUnreachable() {
    onReachability?.(false);
    return createOfflineError();
  }

  /** Returns the body of a successful response, or throws. A captive portal's or a proxy's page counts as offline. */
  function readResponse({ status, headers, readBody }) {
    if (
      !Object.keys(headers).some(
        name => name.toLowerCase() === API_RESPONSE_HEADER,
      )
    ) {
      throw reportUnreachable();
    }
    onReachability?.(true);
    if (status === 401) {
      onUnauthorized?.();
    }
    const body = readBody();
    if (status >= 400) {
      throw new ApiError(
        status,
        body?.error?.code ?? 'request_failed',
        body?.error?.message ?? 'The server could not complete the request.',
      );
    }
    return body;
  }

  async function sendRequest(config) {
    let response;
    try {
      response = await http.request({ responseType: 'text', ...config });
    } catch (error) {
      if (axios.isCancel(error)) {
        throw error;
      }
      if (error.code !== 'ETIMEDOUT') {
        throw reportUnreachable();
      }
      // A request with its own timeout waits for slow work, so its expiry says nothing about the connection.
      if (!config.timeout) {
        reportUnreachable();
      }
      throw createTimeoutError();
    }
    return readResponse({
      ...response,
      readBody: () => JSON.parse(response.data || null),
    });
  }

  return {
    serverUrl,
    token,
    authHeaders,
    readResponse,
    reportUnreachable,
    get: (url, options) => sendRequest({ ...options, url }),
    post: (url, data = {}, options) =>
      sendRequest({ ...options, method: 'POST', url, data }),
    put: (url, data, options) =>
      sendRequest({ ...options, method: 'PUT', url, data }),
    patch: (url, data, options) =>
      sendRequest({ ...options, method: 'PATCH', url, data }),
    delete: (url, options) =>
      sendRequest({ ...options, method: 'DELETE', url }),
  };
}

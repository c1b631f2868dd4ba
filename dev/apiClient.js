/**
 * HTTP client for seed data, tests and benchmarks.
 * `request` resolves `{status, headers, body}`; `get`, `post`, `patch` and `delete` resolve the body or throw on 4xx and 5xx.
 */
export function createApiClient(baseUrl, token) {
  async function request(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJsonBody = response.headers
      .get('content-type')
      ?.includes('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  }

  const createMethod = method => async (path, body, headers) => {
    const response = await request(method, path, body, headers);
    if (response.status >= 400) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  };

  return {
    baseUrl,
    token,
    request,
    get: createMethod('GET'),
    post: createMethod('POST'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

/** Returns a client for a test account, with its `user`. */
export async function signInTestAccount(baseUrl, email) {
  const { token, user } = await createApiClient(baseUrl).post('/dev/login', {
    email,
  });
  return { ...createApiClient(baseUrl, token), user };
}

export function buildUploadForm(fields, content, fileName) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([content]), fileName);
  return form;
}

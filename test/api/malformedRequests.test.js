import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import fc from 'fast-check';
import { describeEachStorage } from '../support/describeEachStorage.js';
import { listRegisteredRoutes } from '../support/registeredRoutes.js';
import { buildFieldsArbitrary } from '../support/schemaArbitrary.js';
import {
  createFixtureBackendOptions,
  createRequestBuilder,
  sendRouteRequest,
} from '../support/validRequests.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 10);

const routes = (await listRegisteredRoutes()).filter(
  route => !route.isWebSocket,
);

const BOUNDARY_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '\\',
    "'",
    '*',
    '(',
    '-',
    '__proto__',
    'constructor',
    'NaN',
    '1e999',
  ],
  ...[
    '0000-01-01',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30',
    '2027-01-01T00:00:00Z~\0',
  ],
  ...[
    'E-202799999999999',
    'x.999999999999999',
    'job.x.y.jpg',
    'shared.manuals',
    '{"mpn":9999}',
  ],
  '*a'.repeat(60),
  'x'.repeat(9000),
];
const BOUNDARY_NUMBERS = [0, -1, 0.1, 1e-320, 1e308, 2 ** 31, 2 ** 53 - 1];

const valueArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...BOUNDARY_TEXTS) },
  { weight: 2, arbitrary: fc.constantFrom(...BOUNDARY_NUMBERS) },
  {
    weight: 2,
    arbitrary: fc.constantFrom(undefined, null, true, [], {}, [null], [{}]),
  },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

const mutationsArbitrary = fc.array(
  fc.record({ index: fc.noBias(fc.nat()), value: valueArbitrary }),
  { minLength: 1, maxLength: 2 },
);

const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const RAW_BODIES = [
  ['application/json', ''],
  ['application/json', '{"id":'],
  ['application/json', '{"__proto__":{}}'],
  ['application/json', `${'['.repeat(20_000)}${']'.repeat(20_000)}`],
  ['application/json', Buffer.from([0x22, 0xff, 0x22])],
  ['text/plain', 'text'],
  ['application/xml', '<job/>'],
  ['multipart/form-data', 'no boundary'],
  [MULTIPART_TYPE, '--b--'],
  [
    MULTIPART_TYPE,
    '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated',
  ],
];

const listPaths = (value, path) => [
  path,
  ...Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(
    ([key, child]) => listPaths(child, [...path, key]),
  ),
];

/** Lists the path of each value in `request`, and of each field that only the route's schema names. */
function listInputPaths({ schema }, request) {
  const schemas = {
    params: schema.params,
    query: schema.querystring,
    body: schema.body,
  };
  return [
    ...Object.entries(schemas).flatMap(([location, locationSchema]) => [
      ...(request[location] ? listPaths(request[location], [location]) : []),
      ...Object.keys(locationSchema?.shape ?? {}).map(field => [
        location,
        field,
      ]),
    ]),
    ...(request.file ? [['file']] : []),
  ];
}

function replaceValue(target, [key, ...remainingPath], value) {
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] =
    remainingPath.length > 0
      ? replaceValue(copy[key], remainingPath, value)
      : value;
  return copy;
}

function applyMutations(route, validRequest, mutations) {
  const paths = listInputPaths(route, validRequest);
  return mutations.reduce((request, { index, value }) => {
    const path = paths[index % paths.length] ?? ['query', 'unknown'];
    return replaceValue(
      request,
      path,
      path[0] === 'file'
        ? request.file.subarray(0, index % validRequest.file.length)
        : value,
    );
  }, validRequest);
}

function assertHandled(label, { status, body }) {
  assert.ok(status < 500, `${label} returned ${status}`);
  assert.ok(
    status < 400 || (body.error?.code && body.error.message),
    `${label} returned ${status} without an error code and message`,
  );
}

function defineTests(backend) {
  let buildRequest;
  let knownIds;

  before(async () => {
    buildRequest = await createRequestBuilder(backend);
    const { items } = await backend.admin.get('/sync/changes');
    knownIds = items.map(item => item.id);
  });

  test('validRequests.js has a valid request for every route', async () => {
    for (const route of routes) {
      const { status, body } = await sendRouteRequest(
        route,
        await buildRequest(route),
      );
      assert.ok(status < 300, `${route.name}: ${body.error?.message}`);
    }
  });

  test('a body that cannot be parsed gets no 5xx', async () => {
    for (const route of routes.filter(({ method }) => method !== 'GET')) {
      const { client, params } = await buildRequest(route);
      for (const [contentType, body] of RAW_BODIES) {
        const response = await fetch(
          backend.url + route.url.replace(':id', params?.id),
          {
            method: route.method,
            headers: {
              authorization: `Bearer ${client.token}`,
              'content-type': contentType,
            },
            body,
          },
        );
        assertHandled(`${route.name} with ${contentType}`, {
          status: response.status,
          body: await (response.ok ? response.text() : response.json()),
        });
      }
    }
  });

  test('an invalid URL, range or header gets a coded error', async () => {
    const { params } = await buildRequest({
      method: 'GET',
      url: '/media/:key',
    });
    for (const [path, headers, expectedStatus] of [
      ['/jobs/%E0%A4%A', {}, 400],
      [`/jobs?q=${'x'.repeat(20_000)}`, {}, 431],
      [`/media/${params.key}`, { range: 'bytes=999999999-' }, 416],
      [`/media/${params.key}`, { 'if-match': '"other"' }, 412],
    ]) {
      const response = await backend.admin.request(
        'GET',
        path,
        undefined,
        headers,
      );
      assert.equal(response.status, expectedStatus);
      assertHandled(path, response);
    }
  });

  /** Sends `changeRequest(validRequest, value)` to `route` for generated values of `arbitrary`. */
  const checkRoute = (route, arbitrary, changeRequest) =>
    fc.assert(
      fc.asyncProperty(arbitrary, async value => {
        const request = changeRequest(await buildRequest(route), value);
        assertHandled(route.name, await sendRouteRequest(route, request));
      }),
      {
        seed: SEED * 1000 + routes.indexOf(route),
        numRuns: RUN_COUNT,
        endOnFailure: true,
      },
    );

  test('a mutation of a valid request gets no 5xx', async () => {
    for (const route of routes) {
      await checkRoute(route, mutationsArbitrary, (request, mutations) =>
        applyMutations(route, request, mutations),
      );
    }
  });

  test('any combination of valid fields, with ids of any kind, gets no 5xx', async () => {
    for (const route of routes) {
      const { body, querystring } = route.schema;
      const location = body ? 'body' : 'query';
      if (body ?? querystring) {
        await checkRoute(
          route,
          buildFieldsArbitrary(body ?? querystring, knownIds),
          (request, fields) => ({
            ...request,
            [location]: { ...request[location], ...fields },
          }),
        );
      }
    }
  });
}

describeEachStorage(
  'malformed requests',
  defineTests,
  createFixtureBackendOptions,
);

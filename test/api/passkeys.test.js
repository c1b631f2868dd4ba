import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { createApiClient } from '../../dev/apiClient.js';
import { DAY_MS, MINUTE_MS } from '../../server/auth/expiry.js';
import { inviteUser } from '../../server/auth/invitations.js';
import { describeEachStorage } from '../support/describeEachStorage.js';
import {
  createPasskeyBackendOptions,
  createPasskeyDevice,
  enrollUser,
  generateEmail,
  requestDeviceCode,
} from '../support/passkeyDevice.js';
import { assertOutcome, formatOutcome } from '../support/responseOutcomes.js';

/** Returns a function that advances `Date.now` until the end of the test. */
function mockClock(context) {
  const getRealTime = Date.now;
  let offsetMs = 0;
  context.mock.method(Date, 'now', () => getRealTime() + offsetMs);
  return durationMs => (offsetMs += durationMs);
}

function defineTests(backend) {
  const createDevice = options => createPasskeyDevice(backend, options);
  const createInvitation = () =>
    backend.admin.post('/invitations', { email: generateEmail() });
  const issueRecoveryCode = ({ email }) =>
    backend.services.repositories.accounts.runExclusively(tables =>
      inviteUser(tables, null, { email }),
    );

  test('activates an invited user, who then signs in without typing', async () => {
    const invitation = await createInvitation();
    const device = createDevice();
    const { user } = (await device.registerPasskey(invitation)).body;
    assert.deepEqual(
      [user.email, user.status, user.role],
      [invitation.email, 'active', 'technician'],
    );
    const { token } = (await device.signIn()).body;
    const client = createApiClient(backend.url, token);
    assert.equal((await client.get('/me')).id, user.id);

    const { sessions, invitations } = backend.services.repositories.accounts;
    const codeHash = hash('sha256', invitation.code.replaceAll('-', ''));
    assert.ok(await sessions.find({ tokenHash: hash('sha256', token) }));
    assert.ok(await invitations.find({ codeHash }));

    await client.post('/auth/signout');
    await assertOutcome(client.request('GET', '/me'), '401 unauthorized');
  });

  test('answers the same for every address without a valid code', async () => {
    const device = createDevice();
    const { code: foreignCode } = await createInvitation();
    const emails = [
      generateEmail(),
      (await createInvitation()).email,
      backend.technician.user.email,
    ];
    for (const invitationCode of [
      undefined,
      ' ',
      '0000-0000-0000',
      foreignCode,
    ]) {
      const responses = await Promise.all(
        emails.map(email => device.requestOptions({ email, invitationCode })),
      );
      for (const response of responses) {
        await assertOutcome(response, '403 pending');
        assert.deepEqual(response.body, responses[0].body);
      }
    }
  });

  test('accepts a code however it is typed, also after a cancelled prompt', async () => {
    const { email, code } = await createInvitation();
    const device = createDevice();
    for (const invitationCode of [
      code.toLowerCase(),
      code.replaceAll('-', ''),
      ` ${[...code].join(' ')}.\n`,
      code.replaceAll('-', '\u2013\u200b'),
      code.replaceAll('0', 'O').replaceAll('1', 'l'),
    ]) {
      await assertOutcome(
        device.requestOptions({
          email: ` ${email.toUpperCase()} `,
          invitationCode,
        }),
        '200',
      );
    }
    await assertOutcome(device.registerPasskey({ email, code }), '200');
  });

  test('lets only one of several devices use a code at once', async () => {
    const invitation = await createInvitation();
    const devices = Array.from({ length: 4 }, () => createDevice());
    const credentials = await Promise.all(
      devices.map(device => device.createCredential(invitation)),
    );
    const responses = await Promise.all(
      credentials.map(devices[0].verifyCredential),
    );
    assert.deepEqual(responses.map(formatOutcome).sort(), [
      '200',
      ...Array(3).fill('403 pending'),
    ]);
    const signIns = await Promise.all(devices.map(device => device.signIn()));
    assert.deepEqual(signIns.map(formatOutcome), responses.map(formatOutcome));
    await assert.rejects(
      devices[0].createCredential(invitation),
      /403 pending/,
    );
  });

  test('accepts a challenge once, and for five minutes', async context => {
    const device = createDevice({ signCounterIncrement: 0 });
    await device.registerPasskey(await createInvitation());
    const assertion = await device.createAssertion();
    const responses = await Promise.all(
      [assertion, assertion].map(device.verifyCredential),
    );
    assert.deepEqual(responses.map(formatOutcome).sort(), [
      '200',
      '400 challenge_expired',
    ]);
    const lateAssertion = await device.createAssertion();
    mockClock(context)(5 * MINUTE_MS);
    await assertOutcome(
      device.verifyCredential(lateAssertion),
      '400 challenge_expired',
    );
  });

  test('rejects another origin, an unverified user and a wrong signature', async () => {
    const invitation = await createInvitation();
    for (const options of [
      { origin: 'https://other.sightglass.example.com' },
      {
        userMakeCredentialInteraction: user => ({
          user,
          options: { up: true, uv: false },
        }),
      },
    ]) {
      await assertOutcome(
        createDevice(options).registerPasskey(invitation),
        '400 invalid_passkey',
      );
    }
    const device = createDevice();
    await device.registerPasskey(invitation);
    const { signature } = (await device.createAssertion()).response;
    for (const fields of [
      { signature },
      { authenticatorData: 7 },
      { clientDataJSON: 'not JSON' },
      {
        clientDataJSON: Buffer.from('{"challenge":"\\u0000"}').toString(
          'base64url',
        ),
      },
    ]) {
      const assertion = await device.createAssertion();
      Object.assign(assertion.response, fields);
      await assertOutcome(
        device.verifyCredential(assertion),
        '400 invalid_passkey',
      );
    }
  });

  test('adds a tablet with a ten-minute code and keeps the other passkeys', async context => {
    const client = await enrollUser(backend);
    const secondDevice = createDevice();
    const { body } = await secondDevice.registerPasskey(
      await requestDeviceCode(client),
    );
    assert.equal(body.user.id, client.user.id);
    await assertOutcome(client.device.signIn(), '200');
    await assertOutcome(secondDevice.signIn(), '200');

    const deviceCode = await requestDeviceCode(client);
    mockClock(context)(10 * MINUTE_MS);
    await assert.rejects(
      createDevice().createCredential(deviceCode),
      /403 pending/,
    );
  });

  test("gives no device code for a token without its user's passkey", async () => {
    const [client, otherClient] = [
      await enrollUser(backend),
      await enrollUser(backend),
    ];
    const options = await client.post('/auth/device-code/options');
    const foreignAssertion = otherClient.device.signChallenge({
      ...options,
      allowCredentials: [],
    });
    await assertOutcome(
      client.request('POST', '/auth/device-code', foreignAssertion),
      '403 pending',
    );
    await assertOutcome(
      client.request(
        'POST',
        '/auth/device-code',
        await otherClient.device.createAssertion(),
      ),
      '400 challenge_expired',
    );
  });

  test('replaces passkeys, tokens and device codes when a recovery code is used', async () => {
    const client = await enrollUser(backend, { role: 'admin' });
    const recoveryCode = await issueRecoveryCode(client.user);
    const deviceCode = await requestDeviceCode(client);
    const { user } = (await createDevice().registerPasskey(recoveryCode)).body;
    assert.deepEqual([user.id, user.role], [client.user.id, 'admin']);
    await assertOutcome(client.request('GET', '/me'), '401 unauthorized');
    await assertOutcome(client.device.signIn(), '403 pending');
    await assert.rejects(
      createDevice().createCredential(deviceCode),
      /403 pending/,
    );
  });

  test('hides a recovery code from admins, and lifts no suspension with it', async () => {
    const { admin } = backend;
    const { user } = await enrollUser(backend);
    await admin.patch(`/users/${user.id}`, { status: 'suspended' });
    const recoveryCode = await issueRecoveryCode(user);
    await assertOutcome(
      admin.request('POST', `/invitations/${recoveryCode.id}/reissue`),
      '404 not_found',
    );
    await assertOutcome(
      admin.request('DELETE', `/invitations/${recoveryCode.id}`),
      '404 not_found',
    );
    const device = createDevice();
    await assertOutcome(device.registerPasskey(recoveryCode), '403 suspended');
    await admin.patch(`/users/${user.id}`, { status: 'active' });
    await assertOutcome(device.signIn(), '200');
  });

  test('expires an invitation after 7 days and a token after 30 days without use', async context => {
    const client = await enrollUser(backend);
    const invitation = await createInvitation();
    const advanceClock = mockClock(context);
    advanceClock(7 * DAY_MS);
    await assert.rejects(
      createDevice().createCredential(invitation),
      /403 pending/,
    );
    for (const [dayCount, expectedOutcome] of [
      [22, '200'],
      [29, '200'],
      [30, '401 unauthorized'],
    ]) {
      advanceClock(dayCount * DAY_MS);
      await assertOutcome(client.request('GET', '/me'), expectedOutcome);
    }
  });

  test('limits public requests per address', async () => {
    const device = createDevice();
    const responses = await Promise.all(
      Array.from({ length: 31 }, () =>
        device.requestOptions({ email: generateEmail() }),
      ),
    );
    assert.equal(responses.filter(({ status }) => status === 429).length, 1);
  });
}

describeEachStorage('passkeys', defineTests, createPasskeyBackendOptions);

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../server/config.js';
import { describeEachStorage } from '../support/describeEachStorage.js';
import {
  createPasskeyBackendOptions,
  createPasskeyDevice,
  generateEmail,
} from '../support/passkeyDevice.js';
import { assertOutcome } from '../support/responseOutcomes.js';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;
const APPLE_APP_ID = 'ABCDE12345.com.sightglass.app';

function defineTests(backend) {
  test('serves the association files and accepts the Android origin', async () => {
    assert.deepEqual(
      await backend.anonymous.get('/.well-known/apple-app-site-association'),
      { webcredentials: { apps: [APPLE_APP_ID] } },
    );
    const [statement] = await backend.anonymous.get(
      '/.well-known/assetlinks.json',
    );
    assert.deepEqual(statement.target, {
      namespace: 'android_app',
      package_name: 'com.sightglass.app',
      sha256_cert_fingerprints: [FINGERPRINT],
    });

    // The emulator has only web origins. Attestation format "none" does not sign the client data.
    const device = createPasskeyDevice(backend);
    const credential = await device.createCredential(
      await backend.admin.post('/invitations', { email: generateEmail() }),
    );
    const clientData = JSON.parse(
      Buffer.from(credential.response.clientDataJSON, 'base64url'),
    );
    credential.response.clientDataJSON = Buffer.from(
      JSON.stringify({ ...clientData, origin: ANDROID_ORIGIN }),
    ).toString('base64url');
    await assertOutcome(device.verifyCredential(credential), '200');
  });
}

describeEachStorage('app association', defineTests, () =>
  createPasskeyBackendOptions({
    APPLE_APP_IDS: APPLE_APP_ID,
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  }),
);

test('names each invalid passkey setting', () => {
  for (const [name, value] of [
    ['PASSKEY_RP_ID', ''],
    ['PASSKEY_RP_ID', 'https://example.com'],
    ['PASSKEY_RP_ID', '192.0.2.1'],
    ['PASSKEY_ORIGINS', 'https://example.com/'],
    ['APPLE_APP_IDS', 'com.sightglass.app'],
    ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
  ]) {
    assert.throws(
      () => readConfig({ PASSKEY_RP_ID: 'example.com', [name]: value }),
      new RegExp(name),
    );
  }
});

import { addVirtualAuthenticator } from '../../support/virtualAuthenticator.js';
import { dialogs } from '../doubles/systemDialogs.js';
import {
  adapters,
  getPage,
  selectDriver,
  testNative,
} from '../support/adapterContract.js';

const challenge = 'Y2hhbGxlbmdl';
const REQUEST_OPTIONS = {
  challenge,
  rpId: 'localhost',
  userVerification: 'required',
};
const CREATION_OPTIONS = {
  challenge,
  rp: { id: 'localhost', name: 'Sightglass' },
  user: { id: 'dXNlcg', name: 'tech@example.com', displayName: 'Technician' },
  pubKeyCredParams: [{ type: 'public-key', alg: -7 }],
  authenticatorSelection: {
    residentKey: 'required',
    userVerification: 'required',
  },
};

const addAuthenticator = selectDriver({
  native: () => ({
    setUserVerified: isVerified =>
      Object.assign(dialogs, { isCancelled: !isVerified }),
  }),
  browser: () => addVirtualAuthenticator(getPage()),
});

const readClientData = ({ response }) =>
  JSON.parse(Buffer.from(response.clientDataJSON, 'base64url'));

let authenticator;
beforeAll(async () => {
  authenticator = await addAuthenticator();
});

testNative('reports a missing passkey', async () => {
  expect(await adapters.passkeys.getCredential(REQUEST_OPTIONS)).toMatchObject({
    failure: 'missing',
  });
});

test('creates a passkey once, and answers a challenge with it as JSON', async () => {
  const { createCredential, getCredential } = adapters.passkeys;
  const { credential: created } = await createCredential(CREATION_OPTIONS);
  const { credential: asserted } = await getCredential(REQUEST_OPTIONS);
  expect(asserted.id).toBe(created.id);
  expect([created, asserted].map(readClientData)).toMatchObject([
    { type: 'webauthn.create', challenge },
    { type: 'webauthn.get', challenge },
  ]);
  const excludeCredentials = [{ type: 'public-key', id: created.id }];
  expect(
    await createCredential({ ...CREATION_OPTIONS, excludeCredentials }),
  ).toMatchObject({ failure: 'duplicate' });
});

test('resolves a cancelled prompt as a failure', async () => {
  await authenticator.setUserVerified(false);
  expect(await adapters.passkeys.getCredential(REQUEST_OPTIONS)).toMatchObject({
    failure: 'cancelled',
  });
});

import { Passkey } from 'react-native-passkey';

const FAILURES = {
  UserCancelled: 'cancelled',
  NoCredentials: 'missing',
  CredentialAlreadyExists: 'duplicate',
  NotSupported: 'unsupported',
  NoCreateOption: 'unsupported',
};

const settlePrompt = prompt =>
  prompt.then(
    credential => ({ credential }),
    ({ error, message }) => ({ failure: FAILURES[error], message }),
  );

export const passkeys = {
  createCredential: options => settlePrompt(Passkey.create(options)),
  getCredential: options => settlePrompt(Passkey.get(options)),
};

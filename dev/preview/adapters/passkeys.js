import {
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';

// A browser reports a missing passkey as a cancellation.
const FAILURES = {
  NotAllowedError: 'cancelled',
  AbortError: 'cancelled',
  InvalidStateError: 'duplicate',
  ConstraintError: 'unsupported',
  NotSupportedError: 'unsupported',
};

const settlePrompt = prompt =>
  prompt.then(
    credential => ({ credential }),
    error => ({ failure: FAILURES[error.name], message: error.message }),
  );

export const passkeys = {
  createCredential: optionsJSON =>
    settlePrompt(startRegistration({ optionsJSON })),
  getCredential: optionsJSON =>
    settlePrompt(startAuthentication({ optionsJSON })),
};

const FAILURE_MESSAGES = {
  missing:
    'This tablet has no passkey for Sightglass. Set one up under “First time here?”.',
  duplicate:
    'This tablet already has your passkey. Go back and sign in with it.',
  unsupported:
    'This tablet cannot use passkeys yet. Turn on its screen lock and password manager, then try again.',
};

/** Shows the system's prompt for WebAuthn creation or request `options`. Resolves the credential, or null when cancelled. */
export async function promptForPasskey(passkeys, options) {
  const { credential, failure, message } = await (options.user
    ? passkeys.createCredential(options)
    : passkeys.getCredential(options));
  if (credential || failure === 'cancelled') {
    return credential ?? null;
  }
  throw new Error(
    FAILURE_MESSAGES[failure] ?? `The passkey could not be used. ${message}`,
  );
}

/** Asks for the signed-in user's passkey. Resolves the invitation that adds a tablet, or null when cancelled. */
export async function requestDeviceCode(apiClient, passkeys) {
  const credential = await promptForPasskey(
    passkeys,
    await apiClient.post('/auth/device-code/options'),
  );
  return credential && apiClient.post('/auth/device-code', credential);
}

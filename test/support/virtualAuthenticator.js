/** Gives `page` Chromium's virtual platform authenticator, which approves every prompt. */
export async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send(
    'WebAuthn.addVirtualAuthenticator',
    {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    },
  );
  return {
    /** With false, a prompt fails as it does when the user cancels it. */
    setUserVerified: isUserVerified =>
      session.send('WebAuthn.setUserVerified', {
        authenticatorId,
        isUserVerified,
      }),
  };
}

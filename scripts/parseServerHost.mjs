const SERVER_URL_PATTERN =
  /^https:\/\/((?:[a-z0-9-]+\.)+[a-z][a-z0-9-]*)(?::\d+)?\/?$/;

/** Returns the host name of `serverUrl`. Passkeys need HTTPS and a domain, so any other address is an error. */
export function parseServerHost(serverUrl) {
  const match = SERVER_URL_PATTERN.exec(serverUrl);
  if (!match) {
    throw new Error(
      `serverUrl in app.json is ${JSON.stringify(serverUrl)}. A release build needs an HTTPS URL with a lowercase ` +
        'domain name and no path, such as "https://sightglass.example.com". See docs/tablet-build.md.',
    );
  }
  return match[1];
}

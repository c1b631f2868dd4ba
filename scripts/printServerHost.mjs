// Gradle, the Podfile and Xcode run this to validate the server address and to associate its passkeys with the app.
import fs from 'node:fs';
import { parseServerHost } from './parseServerHost.mjs';

const { serverUrl } = JSON.parse(
  fs.readFileSync(new URL('../app.json', import.meta.url)),
);

try {
  console.log(parseServerHost(serverUrl));
} catch (error) {
  // Xcode lists the lines that start with "error:".
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}

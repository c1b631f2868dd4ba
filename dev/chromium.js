import which from 'which';

/** Playwright launch options for the Chromium at CHROMIUM_PATH or on PATH. */
export const getChromiumOptions = () => ({
  executablePath: process.env.CHROMIUM_PATH || which.sync('chromium'),
  args: ['--disable-gpu', '--use-fake-device-for-media-stream'],
});

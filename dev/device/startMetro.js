import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const { resolve } = createRequire(import.meta.url);

/** Runs `react-native start` on `host`, with its keyboard commands in this terminal. */
export function startMetro(host) {
  const metro = fork(
    path.join(resolve('react-native/package.json'), '../cli.js'),
    ['start', '--host', host],
  );
  // Metro reads Ctrl+C as a key, so this process receives no signal.
  const stopProcess = () => process.kill(process.pid, 'SIGINT');
  metro.once('exit', stopProcess);
  return {
    description: 'run `npm run android` or `npm run ios` in another terminal',
    close: () => metro.off('exit', stopProcess).kill(),
  };
}

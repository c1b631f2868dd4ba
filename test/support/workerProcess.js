import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts a worker in its own process, with the settings in `environment`. */
export function startWorkerProcess(environment) {
  const child = fork(new URL('../../dev/server/worker.js', import.meta.url), {
    env: { ...process.env, ...environment },
    execArgv: [],
  });
  const exit = once(child, 'exit');
  return {
    pid: child.pid,
    kill() {
      child.kill('SIGKILL');
      return exit;
    },
  };
}

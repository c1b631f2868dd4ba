/** A condition that the operator must correct. `message` names the setting or the command to run. */
export class StartupError extends Error {}

/** Returns a rejection handler that throws a StartupError with `description` and the cause's message. */
export const rethrowAsStartupError = description => cause => {
  throw new StartupError(`${description}: ${cause.message || cause.code}`);
};

/** Resolves the result of `startProcess`. A StartupError ends the process with its message and no stack trace. */
export async function runStartup(startProcess) {
  try {
    return await startProcess();
  } catch (error) {
    if (!(error instanceof StartupError)) {
      throw error;
    }
    console.error(error.message);
    return process.exit(1);
  }
}

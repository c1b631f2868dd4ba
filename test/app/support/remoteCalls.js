/**
 * One end of a link between Jest and a page. Functions, abort signals and bytes keep working on the other end.
 * `sendCall(functionId, encodedParameters)` must reach the other end's `receiveCall`.
 */
export function createRemoteLink(sendCall) {
  const localFunctions = [];

  function replaceValue(key, value) {
    if (typeof value === 'function') {
      return { functionId: localFunctions.push(value) - 1 };
    }
    if (value instanceof AbortSignal) {
      return {
        isAborted: value.aborted,
        onAbort: listener =>
          value.aborted
            ? listener()
            : value.addEventListener('abort', () => listener()),
      };
    }
    return value instanceof Uint8Array ? { byteValues: [...value] } : value;
  }

  function reviveValue(key, value) {
    if (value?.functionId !== undefined) {
      return async (...parameters) =>
        decodeValue(await sendCall(value.functionId, encodeValue(parameters)));
    }
    if (value?.onAbort) {
      const controller = new AbortController();
      value.onAbort(() => controller.abort());
      return value.isAborted ? AbortSignal.abort() : controller.signal;
    }
    return value?.byteValues ? Uint8Array.from(value.byteValues) : value;
  }

  const encodeValue = value => JSON.stringify({ value }, replaceValue);
  const decodeValue = text => JSON.parse(text, reviveValue).value;

  return {
    encodeValue,
    decodeValue,
    receiveCall: async (functionId, encodedParameters) =>
      encodeValue(
        await localFunctions[functionId](...decodeValue(encodedParameters)),
      ),
  };
}

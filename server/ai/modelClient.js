import { createAssistantUnavailableError } from '@sightglass/domain/errors';

const INPUT_TOO_LONG_PATTERN =
  /too (large|long)|context (size|length)|maximum (model )?length/i;

/** The message omits the response body, because model servers echo the prompt in it and errors are logged. */
class ModelStatusError extends Error {
  constructor(path, status, body) {
    super(`POST ${path} returned status ${status}`);
    this.name = 'ModelStatusError';
    this.status = status;
    this.isInputTooLong = status === 413 || INPUT_TOO_LONG_PATTERN.test(body);
  }
}

/** Parses and validates model output. The error names the invalid fields but none of their content. */
export function parseModelJson(text, schema) {
  let value;
  try {
    value = JSON.parse(text);
  } catch {
    throw new Error('Model output is not valid JSON');
  }
  const result = schema.safeParse(value);
  if (!result.success) {
    const issues = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(
      `Model output is invalid: ${issues.slice(0, 5).join('; ')}`,
    );
  }
  return result.data;
}

/** Sends requests of the OpenAI-compatible protocol to the model server of each role. */
export function createModelClient({ roles, timeoutMs }) {
  /** Starts a timeout whose `signal` also aborts with `callerSignal`. `release` aborts any unfinished request. */
  function startTimeout(callerSignal) {
    const controller = new AbortController();
    const timer = setTimeout(
      () =>
        controller.abort(
          new DOMException(
            `Model server exceeded timeoutMs=${timeoutMs}`,
            'TimeoutError',
          ),
        ),
      timeoutMs,
    );
    return {
      signal: AbortSignal.any(
        [controller.signal, callerSignal].filter(Boolean),
      ),
      restart: () => timer.refresh(),
      convertError: error =>
        callerSignal?.aborted
          ? callerSignal.reason
          : createAssistantUnavailableError(error),
      release() {
        clearTimeout(timer);
        controller.abort();
      },
    };
  }

  /** Runs `operation(signal)` under one deadline. Any failure but cancellation becomes "assistant unavailable". */
  async function runWithDeadline(callerSignal, operation) {
    const timeout = startTimeout(callerSignal);
    try {
      return await operation(timeout.signal);
    } catch (error) {
      throw timeout.convertError(error);
    } finally {
      timeout.release();
    }
  }

  /** Posts `fields` and the role's model name as JSON, or as multipart when `fields.file` is set. */
  async function post(role, path, fields, signal) {
    if (!roles[role]) {
      throw new Error(`Model role "${role}" is not configured`);
    }
    const { baseUrl, apiKey, model } = roles[role];
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      headers: {
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
        ...(!fields.file && { 'content-type': 'application/json' }),
      },
      body: (fields.file ? buildFormData : JSON.stringify)({
        model,
        ...fields,
      }),
      signal,
    });
    if (!response.ok) {
      throw new ModelStatusError(path, response.status, await response.text());
    }
    return response;
  }

  async function postForJson(role, path, fields, schema, signal) {
    const response = await post(role, path, fields, signal);
    return parseModelJson(await response.text(), schema);
  }

  return { startTimeout, runWithDeadline, post, postForJson };
}

function buildFormData(fields) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  return form;
}

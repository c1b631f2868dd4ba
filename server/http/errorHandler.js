import {
  CodedError,
  createInvalidInputError,
  createNotFoundError,
  createTooLargeError,
} from '@sightglass/domain/errors';
import { formatMegabytes, LIMITS } from '@sightglass/domain/limits';

const MAX_REPORTED_ISSUES = 5;

const formatValidationIssue = ({ instancePath, message }) =>
  [instancePath.slice(1).replaceAll('/', '.'), message]
    .filter(Boolean)
    .join(': ');

export function toCodedError(error) {
  if (error instanceof CodedError) {
    return error;
  }
  if (error.validation) {
    return createInvalidInputError(
      error.validation
        .slice(0, MAX_REPORTED_ISSUES)
        .map(formatValidationIssue)
        .join('; '),
    );
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return createTooLargeError(
      `The request is larger than the limit of ${formatMegabytes(LIMITS.jsonBodyBytes)}.`,
    );
  }
  if (error.code === 'ENOSPC' || error.code === 'EDQUOT') {
    return new CodedError(
      507,
      'storage_full',
      "The server's storage is full. Tell your administrator.",
    );
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new CodedError(error.statusCode, 'bad_request', error.message);
  }
  return new CodedError(
    500,
    'internal_error',
    'The server had a problem. Try again.',
  );
}

export function handleError(error, request, reply) {
  const { statusCode, code, message } = toCodedError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  return reply
    .code(statusCode)
    .type('application/json')
    .send({ error: { code, message } });
}

export const handleUnknownRoute = (request, reply) =>
  handleError(createNotFoundError('Route'), request, reply);

import { STATUS_CODES } from 'node:http';
import {
  CodedError,
  createInvalidInputError,
  createNotFoundError,
  createTooLargeError,
} from '@sightglass/domain/errors';
import { formatMegabytes, LIMITS } from '@sightglass/domain/limits';
import { API_RESPONSE_HEADER } from '@sightglass/domain/protocol';
import { DatabaseUnavailableError } from '../database/connection.js';

const MAX_REPORTED_ISSUES = 5;

// Two errno names, and PostgreSQL's SQLSTATE disk_full.
const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT', '53100'];

const PARSER_ERRORS = {
  HPE_HEADER_OVERFLOW: [
    431,
    'too_large',
    'The address and headers are larger than the limit of 16 kB.',
  ],
  ERR_HTTP_REQUEST_TIMEOUT: [
    408,
    'timeout',
    'The request did not arrive in time. Try again.',
  ],
};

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
  if (error instanceof DatabaseUnavailableError) {
    return new CodedError(
      503,
      error.code,
      'The database does not answer. Try again shortly.',
    );
  }
  if (STORAGE_FULL_CODES.includes(error.code)) {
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
  request.errorCode = code;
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

/** Answers a request that Node.js rejected before routing, in the format of every other error. */
export function handleParserError(error, socket) {
  const [statusCode, code, message] = PARSER_ERRORS[error.code] ?? [
    400,
    'bad_request',
    'The request is not valid HTTP.',
  ];
  const body = JSON.stringify({ error: { code, message } });
  if (socket.writable) {
    socket.write(
      [
        `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
        `${API_RESPONSE_HEADER}: none`,
        'connection: close',
        'content-type: application/json',
        `content-length: ${body.length}`,
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}

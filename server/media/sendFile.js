import path from 'node:path';
import send from '@fastify/send';
import { CodedError, createNotFoundError } from '@sightglass/domain/errors';

/** Replies with the file at `filePath`, honouring range and conditional requests. */
export async function sendFile(request, reply, filePath) {
  const { statusCode, headers, stream, metadata } = await send(
    request.raw,
    path.basename(filePath),
    {
      root: path.dirname(filePath),
      cacheControl: false,
    },
  );
  if (statusCode === 404) {
    throw createNotFoundError('File');
  }
  if (statusCode >= 500) {
    throw metadata.error;
  }
  if (statusCode >= 400) {
    throw new CodedError(
      statusCode,
      'bad_request',
      'The file does not match the requested range or precondition.',
    );
  }
  return reply.code(statusCode).headers(headers).send(stream);
}

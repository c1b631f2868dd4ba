import path from 'node:path';
import send from '@fastify/send';
import { createNotFoundError } from '@sightglass/domain/errors';

/** Replies with the file at `filePath`, honouring range and conditional requests. */
export async function sendFile(request, reply, filePath) {
  const { statusCode, headers, stream } = await send(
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
  return reply.code(statusCode).headers(headers).send(stream);
}

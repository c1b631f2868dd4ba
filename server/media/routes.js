import { z } from 'zod';
import { sendFile } from './sendFile.js';

export default async function registerMediaRoutes(app, { mediaStore }) {
  const schema = {
    summary: 'Download a shared file or one of your own',
    params: z.object({ key: z.string() }),
  };
  app.get('/media/:key', { schema }, async (request, reply) =>
    sendFile(
      request,
      reply,
      mediaStore.getPath(request.params.key, request.user.id),
    ),
  );
}

import { z } from 'zod';
import { resolveCursor } from './cursors.js';

const querystring = z.object({
  cursor: z
    .string()
    .regex(/^\w+\.\d{1,15}$/, 'Expected the nextCursor of an earlier response')
    .optional(),
  limit: z.coerce.number().int().min(1).max(1000).default(500),
});

export default async function registerSyncRoutes(
  app,
  { repositories: { records } },
) {
  const summary = 'List changed records and tombstones in commit order';
  app.get(
    '/sync/changes',
    { schema: { summary, querystring } },
    async request => {
      const { cursor, limit } = request.query;
      const { epoch, latestVersion, afterVersion, isReset } =
        await resolveCursor(records, request.user.id, cursor);
      const rows =
        afterVersion < latestVersion
          ? await records.listChanges(request.user.id, afterVersion, limit + 1)
          : [];
      const items = rows.slice(0, limit);
      return {
        items,
        nextCursor: `${epoch}.${items.at(-1)?.version ?? afterVersion}`,
        hasMore: rows.length > limit,
        isReset,
      };
    },
  );
}

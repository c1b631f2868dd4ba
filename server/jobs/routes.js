import { resolveSearchTerms } from '@sightglass/domain/jobSearch';
import { JOB_STATUSES } from '@sightglass/domain/jobStatus';
import { LIMITS } from '@sightglass/domain/limits';
import { jobType } from '@sightglass/domain/records/jobs';
import { createTextSchema } from '@sightglass/domain/schemas';
import { z } from 'zod';
import { buildPage, pageQueryFields } from '../http/pagination.js';
import {
  registerCreateRoute,
  registerItemRoutes,
} from '../records/recordRoutes.js';
import { createRecordService } from '../records/recordService.js';

const querystring = z.object({
  q: createTextSchema(LIMITS.searchLength).default(''),
  status: z.enum(JOB_STATUSES).optional(),
  ...pageQueryFields,
});

export default async function registerJobRoutes(
  app,
  { repositories: { records }, mediaStore },
) {
  const service = createRecordService(records, jobType, {
    completeCreate: ({ user, record }) => ({ ...record, ownerId: user.id }),
    afterDelete: ({ user, id }) => mediaStore.removeJobMedia(id, user.id),
  });
  registerCreateRoute(app, service);
  registerItemRoutes(app, records, service);

  app.get(
    '/jobs',
    { schema: { summary: 'Job: search, newest first', querystring } },
    async request => {
      const { q: query, status, cursor, limit } = request.query;
      const listJobs = options =>
        records
          .forOwner(request.user.id)
          .list('jobs', { isNewestFirst: true, ...options });
      const searchTerms = await resolveSearchTerms(
        query,
        async terms =>
          (await listJobs({ searchTerms: terms, limit: 1 })).length > 0,
      );
      return buildPage(
        await listJobs({ searchTerms, status, cursor, limit: limit + 1 }),
        limit,
      );
    },
  );
}

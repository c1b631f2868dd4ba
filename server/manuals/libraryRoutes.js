import { LIMITS } from '@sightglass/domain/limits';
import { matchManual } from '@sightglass/domain/manuals/manualMatching';
import { manualRequestSchema } from '@sightglass/domain/manuals/manualSchemas';
import { createTextSchema } from '@sightglass/domain/schemas';
import { z } from 'zod';
import { buildPage, pageQueryFields } from '../http/pagination.js';
import { idParamsSchema } from '../records/recordRoutes.js';
import {
  AVAILABLE_MANUALS,
  formatManual,
  listManufacturerManuals,
  requireManual,
} from './manualRecords.js';

export function registerLibraryRoutes(
  app,
  { repositories: { manuals }, retrieval },
) {
  app.get(
    '/manuals',
    {
      schema: {
        summary:
          'Manual: list, newest first; admins also get unready and archived manuals',
        querystring: z.object(pageQueryFields),
      },
    },
    async ({ user, query: { cursor, limit } }) => {
      const filter = user.role === 'admin' ? {} : AVAILABLE_MANUALS;
      const rows = await manuals.listManuals({
        filter,
        cursor,
        limit: limit + 1,
      });
      return buildPage(rows.map(formatManual), limit);
    },
  );

  app.get(
    '/manuals/match',
    {
      schema: {
        summary: 'Manual: match a unit, or suggest near matches',
        querystring: manualRequestSchema.extend({
          manufacturer: createTextSchema(LIMITS.nameLength).default(''),
        }),
      },
    },
    async ({ query: unit }) => {
      const matchUnit = candidates =>
        matchManual(candidates.map(formatManual), unit);
      const match = matchUnit(
        await listManufacturerManuals(manuals, unit.manufacturer),
      );
      return match.manual
        ? match
        : matchUnit(await manuals.listManuals({ filter: AVAILABLE_MANUALS }));
    },
  );

  app.get(
    '/manuals/:id',
    {
      schema: {
        summary: 'Manual: get, with its outline and page sizes',
        params: idParamsSchema,
      },
    },
    async request => {
      const manual = await requireManual(manuals, request.params.id);
      const pages =
        manual.status === 'ready'
          ? await manuals.listPageSummaries(manual.id)
          : [];
      return {
        ...formatManual(manual),
        outline: await retrieval.listOutline(manual.id),
        pages: pages.map(({ page, width, height, label }) => ({
          page,
          width,
          height,
          label,
        })),
      };
    },
  );
}

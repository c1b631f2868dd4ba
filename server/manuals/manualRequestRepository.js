import { sql } from 'kysely';

export const createManualRequestRepository = database => ({
  /** Inserts `request`, or adds its `requesterIds` to the stored request with the same `modelKey`. */
  saveManualRequest: request =>
    database
      .insertInto('manualRequests')
      .values(request)
      .onConflict(conflict =>
        conflict.column('modelKey').doUpdateSet({
          requesterIds: sql`array(select distinct unnest(manual_requests.requester_ids || excluded.requester_ids))`,
        }),
      )
      .returningAll()
      .executeTakeFirst(),

  listManualRequests: () =>
    database
      .selectFrom('manualRequests')
      .selectAll()
      .orderBy('createdAt', 'desc')
      .execute(),

  /** Returns the deleted request, if any. */
  deleteManualRequest: id =>
    database
      .deleteFrom('manualRequests')
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst(),
});

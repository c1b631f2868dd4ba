import { sql } from 'kysely';

/** `transaction` is one of the record repository's. */
export const createEstimateNumberRepository = database => ({
  /** Raises the year's counter to at least `afterSequence`, adds `count` and returns the result. */
  async advanceCounter(ownerId, { year, afterSequence, count }, transaction) {
    const { rows } = await sql`
      insert into estimate_counters as counter values (${ownerId}, ${year}, ${afterSequence + count})
      on conflict (owner_id, year)
        do update set last_sequence = greatest(counter.last_sequence + ${count}, excluded.last_sequence)
      returning last_sequence
    `.execute(transaction?.executor ?? database);
    return rows[0].lastSequence;
  },

  async isNumberUsed(ownerId, number, transaction) {
    const { rows } = await sql`
      select 1 from records
      where owner_id = ${ownerId} and collection = 'estimates' and data ->> 'number' = ${number}
    `.execute(transaction.executor);
    return rows.length > 0;
  },
});

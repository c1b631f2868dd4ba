import fs from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import Fastify, { LogController } from 'fastify';
import { collectDefaultMetrics, Gauge, register } from 'prom-client';

const READ_TIMEOUT_MS = 4000;
const MANUAL_STATUSES = ['queued', 'processing', 'ready', 'failed'];

/**
 * Registers a gauge that is read at each scrape. While `readValues` fails or stalls the gauge has no samples, so that
 * an outage does not hide the other metrics.
 *
 * @param {() => Promise<object>} readValues resolves a number for each value of the `state` label
 */
const createStateGauge = (name, help, readValues) =>
  new Gauge({
    name,
    help,
    labelNames: ['state'],
    async collect() {
      const values = await Promise.race([
        readValues().catch(() => ({})),
        sleep(READ_TIMEOUT_MS, {}, { ref: false }),
      ]);
      this.reset();
      Object.entries(values).forEach(([state, value]) =>
        this.set({ state }, value),
      );
    },
  });

function registerStorageMetrics({ config, databasePool }) {
  createStateGauge(
    'sightglass_database_connections',
    'Pooled connections, and callers that wait for one',
    async () => ({
      active: databasePool.totalCount - databasePool.idleCount,
      idle: databasePool.idleCount,
      waiting: databasePool.waitingCount,
    }),
  );
  createStateGauge(
    'sightglass_media_volume_bytes',
    'Space on the media volume',
    async () => {
      const { bavail, blocks, bsize } = await fs.statfs(config.mediaDirectory);
      return { available: bavail * bsize, used: (blocks - bavail) * bsize };
    },
  );
  createStateGauge(
    'sightglass_manuals',
    'Manuals by ingestion status',
    async () => {
      const { rows } = await databasePool.query(
        'select status, count(id) from unnest($1::text[]) status left join manuals using (status) group by status',
        [MANUAL_STATUSES],
      );
      return Object.fromEntries(rows.map(row => [row.status, row.count]));
    },
  );
}

/** Serves `GET /metrics` on its own listener, which the public proxy does not forward to. */
export async function startMetricsServer(dependencies) {
  collectDefaultMetrics();
  registerStorageMetrics(dependencies);
  const app = Fastify({
    loggerInstance: dependencies.logger,
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.get('/metrics', async (request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
  await app.listen({
    ...dependencies.config.metrics,
    listenTextResolver: address => `metrics listening at ${address}`,
  });
}

import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../database/database';
import type { Api } from './api';

declare module 'fastify' {
  interface FastifyInstance {
    /** The features' additions to each scrape. They must resolve while the database is down. */
    metricCollectors: (() => Promise<Registry>)[];
  }
}

/** Registers the request log and `/metrics`. Both name the route pattern: URLs hold keys and search text. */
export function registerObservability(api: Api, database: Database): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Request duration by route and status code',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2, 10],
    registers: [registry],
  });
  const queuedQueries = new Gauge({
    name: 'database_queued_queries',
    help: 'Queries waiting for a pooled connection',
    registers: [registry],
  });

  api.decorate('metricCollectors', []);
  api.addHook('onResponse', (request, reply, done) => {
    const { url: route = 'unmatched', config } = request.routeOptions;
    const labels = { method: request.method, route, status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    if (!config.isHighVolume || reply.statusCode >= 400) {
      request.log.info(
        { ...labels, durationMs: Math.round(reply.elapsedTime), userId: request.actor?.id },
        'request completed',
      );
    }
    done();
  });

  api.get(
    '/metrics',
    { config: { access: 'metrics' }, schema: { summary: 'Prometheus metrics' } },
    async (_request, reply) => {
      const featureRegistries = await Promise.all(
        api.metricCollectors.map((collectMetrics) => collectMetrics()),
      );
      queuedQueries.set(database.pool.waitingCount);
      reply.type(registry.contentType);
      return Registry.merge([registry, ...featureRegistries]).metrics();
    },
  );
}

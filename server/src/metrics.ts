import { createServer } from 'node:http';

import { count } from 'drizzle-orm';
import express, { type RequestHandler } from 'express';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

import type { Context } from './context.js';
import { devices } from './db/schema/devices.js';
import { startListener } from './listeners.js';
import { getDeviceStatus } from './modules/devices/deviceView.js';

/** Prometheus metrics. They are served only when METRICS_PORT is set, and only on loopback. */
export function createMetrics({ config, db, events }: Context, countSockets: () => number) {
  const registry = new Registry();
  const registers = [registry];

  const requestDuration = new Histogram({
    registers,
    name: 'mildair_http_request_duration_seconds',
    help: 'Time to answer an HTTP request',
    labelNames: ['method', 'route', 'status'],
  });
  const finishedCommands = new Counter({
    registers,
    name: 'mildair_commands_total',
    help: 'Commands that were sent and have ended',
    labelNames: ['result'],
  });
  const latestReadings = new Counter({
    registers,
    name: 'mildair_latest_readings_total',
    help: "Readings that became a space's latest",
  });
  new Gauge({
    registers,
    name: 'mildair_connected_phones',
    help: 'Open Socket.IO connections',
    collect() {
      this.set(countSockets());
    },
  });
  new Gauge({
    registers,
    name: 'mildair_devices',
    help: 'Registered devices',
    labelNames: ['kind', 'status'],
    collect() {
      const { kind, isOnline, isInFault } = devices;
      const groups = db
        .select({ kind, isOnline, isInFault, deviceCount: count() })
        .from(devices)
        .groupBy(kind, isOnline, isInFault)
        .all();
      this.reset();
      for (const group of groups)
        this.inc({ kind: group.kind, status: getDeviceStatus(group) }, group.deviceCount);
    },
  });

  const measureRequest: RequestHandler = (request, response, next) => {
    const stopTimer = requestDuration.startTimer();
    response.once('finish', () => {
      // The route pattern, not the path: each distinct label value is a time series in memory.
      const route = (request.route as { path: string } | undefined)?.path ?? 'none';
      stopTimer({ method: request.method, route, status: response.statusCode });
    });
    next();
  };

  return {
    measureRequest,

    async start() {
      if (config.metricsPort === undefined) return undefined;
      collectDefaultMetrics({ register: registry });
      events.subscribe('commandFinished', ({ result }) => finishedCommands.inc({ result }));
      events.subscribe('latestReadingChanged', () => latestReadings.inc());

      const app = express().get('/metrics', async (_request, response) => {
        response.type(registry.contentType).send(await registry.metrics());
      });
      return startListener(createServer(app), config.metricsPort, '127.0.0.1');
    },
  };
}

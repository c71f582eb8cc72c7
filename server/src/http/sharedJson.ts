import { performance } from 'node:perf_hooks';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { Response } from 'express';

/** Each full output chunk costs one turn of a busy event loop. */
const GZIP_CHUNK_BYTES = 128 * 1024;
const MAX_WAIT_MS = 500;
const SATURATED_UTILIZATION = 0.95;

const compressGzip = promisify(gzip);

/** A response body that is serialized and compressed once, however many requests it answers. */
export class SharedJson<Value> {
  private readonly json: string;
  private readonly compressed: Promise<Buffer>;

  constructor(readonly value: Value) {
    this.json = JSON.stringify(value);
    this.compressed = compressGzip(this.json, { chunkSize: GZIP_CHUNK_BYTES });
  }

  async sendTo(response: Response): Promise<void> {
    response.type('json').vary('accept-encoding');
    if (response.req.acceptsEncodings('gzip')) {
      response.set('content-encoding', 'gzip').send(await this.compressed);
    } else {
      response.send(this.json);
    }
  }
}

/** A saturated event loop has more requests queued; Node accepts one connection in each turn. */
async function waitForQueuedRequests(): Promise<void> {
  const deadline = performance.now() + MAX_WAIT_MS;
  const start = performance.eventLoopUtilization();
  do {
    await delay(1);
  } while (
    performance.eventLoopUtilization(start).utilization > SATURATED_UTILIZATION &&
    performance.now() < deadline
  );
}

/**
 * Lets the phones of a site that refetch together share one call of `load`. It is no cache: a
 * request only joins a load that has not started, so its response is never older than the request.
 */
export function createSharedLoader<Value>(load: (siteId: string) => Value) {
  const pendingBySiteId = new Map<string, Promise<SharedJson<Value>>>();

  async function loadBody(siteId: string): Promise<SharedJson<Value>> {
    await waitForQueuedRequests();
    pendingBySiteId.delete(siteId);
    return new SharedJson(load(siteId));
  }

  return (siteId: string): Promise<SharedJson<Value>> => {
    const pending = pendingBySiteId.get(siteId) ?? loadBody(siteId);
    pendingBySiteId.set(siteId, pending);
    return pending;
  };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePorts } from './listenOnFreePort';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const READY_MESSAGE = 'Mildair dev server is ready';

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** Starts the server's dev entry on loopback, with a newly seeded database. */
export async function startDevServer() {
  const [apiPort, mqttPort, panelPort] = await findFreePorts(3);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'mildair-e2e-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      PORT: String(apiPort),
      MQTT_PORT: String(mqttPort),
      DEV_PORT: String(panelPort),
      DEV_HOST: '127.0.0.1',
      DATA_DIR: dataDirectory,
      HISTORY_DAYS: process.env.HISTORY_DAYS ?? '1',
    },
  });
  const exit = once(child, 'exit');
  let output = '';

  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        output += chunk;
        if (output.includes(READY_MESSAGE)) resolve();
      });
    }
    void exit.then(([code]) => reject(new Error(`The server exited with ${code}:\n${output}`)));
  });

  return {
    apiPort,
    apiUrl: `http://127.0.0.1:${apiPort}`,
    mqttUrl: `mqtt://127.0.0.1:${mqttPort}`,
    panelUrl: `http://127.0.0.1:${panelPort}`,
    getOutput: () => output,
    async stop() {
      // The database is discarded, so there is nothing for a graceful shutdown to save.
      child.kill('SIGKILL');
      await exit;
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}

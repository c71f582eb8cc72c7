import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const READY_MESSAGE = 'Mildair dev server is ready';

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

function parsePort(output: string, label: string): number {
  const port = output.match(new RegExp(`${label} +\\w+://localhost:(\\d+)`))?.[1];
  if (!port) throw new Error(`The server printed no URL for ${label}:\n${output}`);
  return Number(port);
}

/** Starts the server's dev entry on loopback, with a newly seeded database. */
export async function startDevServer() {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'mildair-e2e-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      PORT: '0',
      MQTT_PORT: '0',
      DEV_PORT: '0',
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

  const [apiPort, mqttPort, panelPort] = ['API', 'MQTT', 'Dev panel'].map(label =>
    parsePort(output, label)
  );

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

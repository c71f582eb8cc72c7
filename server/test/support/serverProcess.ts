import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { onTestFinished } from 'vitest';

const MAIN_FILE = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

/** Runs the production entry point in its own process. Rejects with its stderr if it exits. */
export async function spawnServer(variables) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_FILE], {
    env: { PORT: '0', MQTT_PORT: '0', ...variables },
  });
  const errorOutput = text(child.stderr);
  const exited = once(child, 'exit');
  // Waiting for the exit keeps the process from writing to a data directory that is being removed.
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
  });

  const [firstLine] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exited.then(async () => Promise.reject(new Error(await errorOutput))),
  ]);
  const { port, mqttPort, metricsPort } = JSON.parse(firstLine);
  return {
    url: `http://127.0.0.1:${port}`,
    mqttUrl: `mqtt://127.0.0.1:${mqttPort}`,
    metricsUrl: `http://127.0.0.1:${metricsPort}/metrics`,
    /** Resolves with the exit code. */
    async sendSignal(signal) {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

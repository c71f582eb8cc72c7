import { execFile, spawn } from 'node:child_process';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { onTestFinished, vi } from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const runFile = promisify(execFile);

/** Builds the server into a temporary directory that has no source and no dev/. */
export async function createProductionBuild() {
  const directory = await mkdtemp(join(tmpdir(), 'mildair-build-'));
  const getEntryFile = name => join(directory, 'dist', name);
  // `npm run typecheck` does the checking; the emitted code is the same without it.
  await runFile('npm', ['run', 'build', '--', '--noCheck', '--outDir', join(directory, 'dist')], {
    cwd: SERVER_DIRECTORY,
  });
  for (const name of ['package.json', 'migrations', 'public']) {
    await cp(join(SERVER_DIRECTORY, name), join(directory, name), { recursive: true });
  }
  await symlink(join(SERVER_DIRECTORY, 'node_modules'), join(directory, 'node_modules'));

  return {
    remove: () => rm(directory, { recursive: true }),

    /** Resolves with `stdout`, or rejects with `code` and `stderr`. */
    runCli: (env, ...cliArguments) =>
      runFile(process.execPath, [getEntryFile('cli.js'), ...cliArguments], { env }),

    async startServer(variables) {
      const child = spawn(process.execPath, [getEntryFile('main.js')], {
        env: { PORT: '0', MQTT_PORT: '0', ...variables },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      onTestFinished(() => child.kill('SIGKILL'));
      let log = '';
      child.stdout.on('data', chunk => (log += chunk));

      const startLine = await vi.waitUntil(() => /.*server started.*\n/.exec(log)?.[0], 45_000);
      const { port, mqttPort } = JSON.parse(startLine);
      return {
        url: `http://127.0.0.1:${port}`,
        mqttUrl: `mqtt://127.0.0.1:${mqttPort}`,
        getLog: () => log,
      };
    },
  };
}

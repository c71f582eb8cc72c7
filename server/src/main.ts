import { parseConfig } from './config.js';
import { createAdapters } from './createAdapters.js';
import { createServer } from './createServer.js';
import { stopOnSignal } from './shutdown.js';

// The database and attachments hold personal data, so other local users must not read them.
process.umask(0o077);

try {
  const adapters = createAdapters(parseConfig(process.env));
  const server = await createServer(adapters);
  const { stop, ...ports } = await server.start();
  stopOnSignal(stop);
  adapters.logger.info(ports, 'server started');
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

import { Command } from 'commander';
import { pino } from 'pino';

import { systemClock } from '../clock.js';
import { stopOnSignal } from '../shutdown.js';
import { listEntityMappings } from './check/mappingProblems.js';
import { runCheck } from './check/runCheck.js';
import { loadBridgeConfig } from './config.js';
import { createBridge } from './createBridge.js';

/** EX_CONFIG of sysexits.h, so that a service manager can tell that a restart will not help. */
const CONFIG_EXIT_CODE = 78;

const program = new Command('bridge')
  .description(
    'Connects Home Assistant to Mildair.\nReads MILDAIR_HUB_SECRET and HOME_ASSISTANT_TOKEN from the environment.'
  )
  .option('-c, --config <file>', 'the mapping file', 'bridge.yaml')
  .configureHelp({ showGlobalOptions: true });

const loadConfig = () => loadBridgeConfig(program.opts<{ config: string }>().config, process.env);

program
  .command('run', { isDefault: true })
  .description('forward readings and commands until stopped (the default)')
  .action(async () => {
    const config = loadConfig();
    if (listEntityMappings(config).length === 0) {
      throw new Error('No entity is mapped. The "check" command lists the candidates.');
    }
    const logger = pino({ base: null, timestamp: pino.stdTimeFunctions.isoTime });
    const bridge = createBridge({ config, clock: systemClock, logger });
    const running = bridge.run();
    stopOnSignal(() => {
      bridge.stop();
      return running;
    });
    await running;
  });

program
  .command('check')
  .description('test both connections, list the candidate entities and report wrong mappings')
  .action(async () => {
    const { isValid, report } = await runCheck(loadConfig());
    console.log(report);
    process.exitCode = isValid ? 0 : 1;
  });

try {
  await program.parseAsync();
} catch (error) {
  console.error((error as Error).message);
  process.exit(CONFIG_EXIT_CODE);
}

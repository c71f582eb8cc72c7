import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { stringify } from 'yaml';

import { createTemporaryDirectory } from '../../support/temporaryDirectory.js';

/** Writes `content`, which is YAML text or an object, and returns the file's path. */
export function writeConfigFile(content) {
  const filePath = join(createTemporaryDirectory(), 'bridge.yaml');
  writeFileSync(filePath, typeof content === 'string' ? content : stringify(content));
  return filePath;
}

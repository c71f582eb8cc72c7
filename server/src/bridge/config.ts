import { existsSync, readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { parseDocument } from 'yaml';
import { z } from 'zod';

import { isLoopbackHost } from '../config.js';
import { fanSpeedSchema } from '../modules/commands/unitSettings.js';

export const SENSOR_KEYS = ['temperature', 'humidity', 'tvoc', 'co2', 'pm10', 'pm25'] as const;
export type SensorKey = (typeof SENSOR_KEYS)[number];

const ID_ERROR = "must be an id from the hub's console page, in quotes if it looks like a number";
/** An id becomes a topic level, so it must not contain `/`, `+` or `#`. */
const topicIdSchema = z.string(ID_ERROR).regex(/^[\w-]{1,64}$/, ID_ERROR);
const textSchema = z.union([z.string(), z.number().transform(String)], 'must be text');

function createEntityIdSchema(domain: string) {
  const error = ({ input }: { input?: unknown }) =>
    `must be an entity id such as ${domain}.office, received ${JSON.stringify(input)}`;
  return z
    .string({ error })
    .regex(new RegExp(`^${domain}\\.[a-z0-9_]+$`), { error })
    .nullish();
}

function createUrlSchema(protocol: RegExp, example: string) {
  return z
    .url({ protocol, hostname: /./, abort: true, error: `must be a URL such as ${example}` })
    .refine(url => !url.includes('@'), 'must not contain credentials');
}

function isEncryptedOrLocal(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return ['mqtts:', 'https:'].includes(protocol) || isLoopbackHost(hostname);
}

const mildairSchema = z.strictObject({
  url: createUrlSchema(/^mqtts?$/, 'mqtts://mildair.example.com:8883').refine(
    isEncryptedOrLocal,
    'must use mqtts unless the server is on loopback, or the hub secret would be sent in clear text'
  ),
  hubId: topicIdSchema,
  caFile: z.string().nullish(),
});

const homeAssistantSchema = z
  .strictObject({
    url: createUrlSchema(/^https?$/, 'https://homeassistant.example.com:8123'),
    caFile: z.string().nullish(),
    allowCleartextToken: z.boolean().default(false),
  })
  .refine(({ url, allowCleartextToken }) => allowCleartextToken || isEncryptedOrLocal(url), {
    path: ['url'],
    error:
      'must use https unless Home Assistant is on loopback, or the token would be sent in clear text; to accept that, set homeAssistant.allowCleartextToken: true',
  });

const sensorEntitySchema = createEntityIdSchema('sensor');
const sensorSchema = z.strictObject({
  name: textSchema.nullish(),
  temperature: sensorEntitySchema,
  humidity: sensorEntitySchema,
  tvoc: sensorEntitySchema,
  co2: sensorEntitySchema,
  pm10: sensorEntitySchema,
  pm25: sensorEntitySchema,
});
export type SensorMapping = z.infer<typeof sensorSchema>;

const unitSchema = z.strictObject({
  name: textSchema.nullish(),
  controllerId: topicIdSchema,
  entity: createEntityIdSchema('climate'),
  fanModes: z.partialRecord(fanSpeedSchema, textSchema).default({}),
});
export type UnitMapping = z.infer<typeof unitSchema>;

function createMappingsSchema<Schema extends z.ZodType>(mappingSchema: Schema) {
  return z
    .record(topicIdSchema, mappingSchema, {
      error: ({ code }) => (code === 'invalid_key' ? ID_ERROR : undefined),
    })
    .nullish()
    .transform(mappings => mappings ?? {});
}

const fileSchema = z.strictObject({
  mildair: mildairSchema,
  homeAssistant: homeAssistantSchema,
  weather: createEntityIdSchema('weather'),
  sensors: createMappingsSchema(sensorSchema),
  units: createMappingsSchema(unitSchema),
});

const secretSchema = z.string('must be set in the environment').min(1, 'must not be empty');
const environmentSchema = z.object({
  MILDAIR_HUB_SECRET: secretSchema,
  HOME_ASSISTANT_TOKEN: secretSchema,
});

function readTextFile(key: string, filePath: string): string {
  try {
    return readFileSync(filePath, 'utf8');
  } catch (error) {
    throw new Error(`${key}: ${(error as Error).message}`, { cause: error });
  }
}

function readYamlFile(filePath: string): unknown {
  if (!existsSync(filePath)) {
    throw new Error(
      `${resolve(filePath)} does not exist. Download it from the hub's console page.`
    );
  }
  // Without `stringKeys`, an unquoted id such as 0123 would lose its leading zero.
  const document = parseDocument(readTextFile('--config', filePath), { stringKeys: true });
  const [syntaxError] = document.errors;
  if (syntaxError) throw new Error(`${filePath} is not valid YAML: ${syntaxError.message}`);
  return document.toJS();
}

/** Throws an error that names each invalid key of the file and each missing secret. */
export function loadBridgeConfig(filePath: string, environment: NodeJS.ProcessEnv) {
  const file = fileSchema.safeParse(readYamlFile(filePath));
  const secrets = environmentSchema.safeParse(environment);
  if (!file.success || !secrets.success) {
    const lines = [...(file.error?.issues ?? []), ...(secrets.error?.issues ?? [])].map(
      ({ path, message }) => `  ${path.join('.') || filePath}: ${message}`
    );
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }

  const readCertificate = (section: 'mildair' | 'homeAssistant') => {
    const { caFile } = file.data[section];
    return caFile
      ? readTextFile(`${section}.caFile`, resolve(dirname(filePath), caFile))
      : undefined;
  };
  const { mildair, homeAssistant, ...mappings } = file.data;
  return {
    ...mappings,
    mildair: {
      url: mildair.url,
      hubId: mildair.hubId,
      secret: secrets.data.MILDAIR_HUB_SECRET,
      ca: readCertificate('mildair'),
    },
    homeAssistant: {
      url: homeAssistant.url,
      token: secrets.data.HOME_ASSISTANT_TOKEN,
      ca: readCertificate('homeAssistant'),
    },
  };
}

export type BridgeConfig = ReturnType<typeof loadBridgeConfig>;

export function isSensorMapped(mapping: SensorMapping): boolean {
  return SENSOR_KEYS.some(key => mapping[key]);
}

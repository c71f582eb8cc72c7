import { z } from 'zod';

const LOOPBACK_HOSTS = ['127.0.0.1', '::1', '[::1]', 'localhost'];

export function isLoopbackHost(host: string): boolean {
  return LOOPBACK_HOSTS.includes(host);
}

function isPercentDecodable(text: string): boolean {
  try {
    decodeURIComponent(text);
    return true;
  } catch {
    return false;
  }
}

const portSchema = z.coerce.number().int().min(0).max(65_535);

const variablesSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  MQTT_HOST: z.string().default('127.0.0.1'),
  MQTT_PORT: portSchema.optional(),
  DATA_DIR: z.string().default('data'),
  SMTP_URL: z
    .url({
      abort: true,
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must be a URL such as smtps://user:password@mail.example.com',
    })
    .refine(isPercentDecodable, 'must percent-encode its user name and password, with % as %25'),
  MAIL_FROM: z.email({ error: 'must be an e-mail address' }),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(
      z.array(
        z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
          error: 'must list IP addresses, CIDR ranges or "loopback", separated by commas',
        })
      )
    )
    .default([]),
  PUSH_RELAY_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine(
      url => url.startsWith('https:') || isLoopbackHost(new URL(url).hostname),
      'must use https unless the relay is on loopback'
    )
    .optional(),
  PUSH_IOS_TOPIC: z.string().optional(),
  READING_RETENTION_DAYS: z.coerce.number().int().min(3).max(3650).default(30),
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

type Variables = z.infer<typeof variablesSchema>;

export const CONFIG_VARIABLE_NAMES = variablesSchema.keyof().options;

/** Lists the combinations that would send credentials over a network in clear text. */
function listTransportErrors(variables: Variables): string[] {
  const { HOST, MQTT_HOST, TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES } = variables;
  if (TLS_CERT_FILE && TLS_KEY_FILE) return [];
  if (TLS_CERT_FILE) return ['TLS_KEY_FILE: is required with TLS_CERT_FILE'];
  if (TLS_KEY_FILE) return ['TLS_CERT_FILE: is required with TLS_KEY_FILE'];

  const errors: string[] = [];
  if (!isLoopbackHost(HOST) && TRUSTED_PROXIES.length === 0) {
    errors.push(`HOST: ${HOST} is not loopback, so it requires TLS_CERT_FILE or TRUSTED_PROXIES`);
  }
  if (!isLoopbackHost(MQTT_HOST)) {
    errors.push(`MQTT_HOST: ${MQTT_HOST} is not loopback, so it requires TLS_CERT_FILE`);
  }
  return errors;
}

function createConfigError(errors: string[]): Error {
  return new Error(`Invalid configuration:\n${errors.map(error => `  ${error}`).join('\n')}`);
}

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>) {
  const definedEntries = Object.entries(environment).filter(([, value]) => value);
  const { data: variables, error } = variablesSchema.safeParse(Object.fromEntries(definedEntries));
  if (error) {
    throw createConfigError(
      error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`)
    );
  }
  const transportErrors = listTransportErrors(variables);
  if (transportErrors.length > 0) throw createConfigError(transportErrors);

  const { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile } = variables;
  const tls = certFile && keyFile ? { certFile, keyFile } : undefined;
  return {
    host: variables.HOST,
    port: variables.PORT,
    mqttHost: variables.MQTT_HOST,
    mqttPort: variables.MQTT_PORT ?? (tls ? 8883 : 1883),
    dataDirectory: variables.DATA_DIR,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    tls,
    trustedProxies: variables.TRUSTED_PROXIES,
    pushRelayUrl: variables.PUSH_RELAY_URL,
    pushIosTopic: variables.PUSH_IOS_TOPIC,
    readingRetentionDays: variables.READING_RETENTION_DAYS,
    metricsPort: variables.METRICS_PORT,
    logLevel: variables.LOG_LEVEL,
  };
}

export type Config = ReturnType<typeof parseConfig>;

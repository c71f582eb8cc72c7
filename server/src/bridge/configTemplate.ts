import { Document } from 'yaml';

interface HubDescription {
  hubId: string;
  mqttUrl: string;
  sensors: { id: string; name: string }[];
  units: { id: string; name: string; controllerId: string }[];
}

const HEADER_LINES = [
  "Mildair's Home Assistant bridge. Save this file as server/bridge.yaml.",
  'Set MILDAIR_HUB_SECRET and HOME_ASSISTANT_TOKEN in server/.env.',
  '"npm run bridge -- check" lists the entities. Leave a key empty to skip it.',
];

const UNMAPPED_METRICS = {
  temperature: null,
  humidity: null,
  tvoc: null,
  co2: null,
  pm10: null,
  pm25: null,
};

/** Returns a bridge configuration with one hub's ids, and an empty key for each entity. */
export function createBridgeConfigTemplate({
  hubId,
  mqttUrl,
  sensors,
  units,
}: HubDescription): string {
  const document = new Document({
    mildair: { url: mqttUrl, hubId },
    homeAssistant: { url: 'http://localhost:8123' },
    weather: null,
    sensors: Object.fromEntries(sensors.map(({ id, name }) => [id, { name, ...UNMAPPED_METRICS }])),
    units: Object.fromEntries(
      units.map(({ id, name, controllerId }) => [id, { name, controllerId, entity: null }])
    ),
  });
  document.commentBefore = HEADER_LINES.map(line => ` ${line}`).join('\n');
  return document.toString({ nullStr: '', lineWidth: 0 });
}

import { FAN_SPEEDS, type UnitSettings } from '../../modules/commands/unitSettings.js';
import type { UnitMapping } from '../config.js';

type FanSpeed = UnitSettings['fan'];

/** Pairs a speed with an entity's fan mode. In both directions the first matching pair applies. */
export type FanModeTable = { speed: FanSpeed; fanMode: string }[];

/** In order of preference. */
const FAN_MODE_ALIASES: Record<FanSpeed, string[]> = {
  low: ['low', 'slow', 'min', 'lowest', 'quiet', 'silence', 'silent'],
  mid: ['medium', 'mid', 'middle', 'medium low', 'low mid', 'medium high', 'mid high'],
  high: ['high', 'fast', 'strong', 'max', 'highest', 'top', 'turbo', 'power', 'powerful'],
  auto: ['auto', 'automatic'],
};

const normalizeName = (fanMode: string) => fanMode.toLowerCase().replace(/[_-]/g, ' ');

function listNamedPairs(fanModes: string[]): FanModeTable {
  return FAN_SPEEDS.flatMap(speed =>
    FAN_MODE_ALIASES[speed].flatMap(alias =>
      fanModes.filter(name => normalizeName(name) === alias).map(fanMode => ({ speed, fanMode }))
    )
  );
}

/** Of numbered levels, the lowest is low, the highest is high, and the central one leads mid. */
function listNumberedPairs(fanModes: string[]): FanModeTable {
  const levels = fanModes.filter(name => /^\d+$/.test(name)).sort((a, b) => Number(a) - Number(b));
  const [lowest, highest] = [levels.shift(), levels.pop()];
  if (lowest === undefined || highest === undefined) return [];

  const central = levels.splice(Math.floor(levels.length / 2), 1);
  return [
    { speed: 'low', fanMode: lowest },
    { speed: 'high', fanMode: highest },
    ...[...central, ...levels].map(fanMode => ({ speed: 'mid' as const, fanMode })),
  ];
}

export function createFanModeTable(
  fanModes: string[],
  overrides: UnitMapping['fanModes']
): FanModeTable {
  const overriddenPairs = FAN_SPEEDS.flatMap(speed =>
    fanModes.filter(name => name === overrides[speed]).map(fanMode => ({ speed, fanMode }))
  );
  return [...overriddenPairs, ...listNumberedPairs(fanModes), ...listNamedPairs(fanModes)];
}

export function findFanMode(table: FanModeTable, speed: FanSpeed): string | undefined {
  return table.find(pair => pair.speed === speed)?.fanMode;
}

/**
 * `expectedSpeed` is kept when it selects `fanMode`, so that two speeds which share a fan mode do
 * not alternate. A fan mode that is no speed, such as `diffuse`, reads as auto.
 */
export function readFanSpeed(
  table: FanModeTable,
  fanMode: string,
  expectedSpeed?: FanSpeed
): FanSpeed {
  if (expectedSpeed && findFanMode(table, expectedSpeed) === fanMode) return expectedSpeed;
  return table.find(pair => pair.fanMode === fanMode)?.speed ?? 'auto';
}

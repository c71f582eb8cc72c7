import type { CommandRequest, Preset, UnitSettings } from '~common/api/types';

/** What the user asked of one or more units. */
export interface CommandChange {
  settings: Partial<UnitSettings>;
  preset?: Pick<Preset, 'id' | 'name'>;
}

export function createPresetChange({ id, name, mode, setpointC, fan }: Preset): CommandChange {
  return { settings: { power: true, mode, setpointC, fan }, preset: { id, name } };
}

/** Returns the requested power when `change` sets nothing else, and otherwise undefined. */
export function getPowerOnlyValue({ settings }: CommandChange): boolean | undefined {
  return Object.keys(settings).length === 1 ? settings.power : undefined;
}

export function createRequestBody(unitIds: string[], change: CommandChange): CommandRequest {
  if (change.preset) return { unitIds, action: 'preset', presetId: change.preset.id };
  const power = getPowerOnlyValue(change);
  if (power !== undefined) return { unitIds, action: 'power', power };
  return { unitIds, action: 'set', ...change.settings };
}

export function PresetTargetsScreen() {
  return null;
}

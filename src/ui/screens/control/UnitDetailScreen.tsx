export function UnitDetailScreen() {
  return null;
}

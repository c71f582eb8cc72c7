export function SpaceDetailScreen() {
  return null;
}

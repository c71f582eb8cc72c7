export function SpaceRankingScreen() {
  return null;
}

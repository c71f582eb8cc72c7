import { compareNames } from './compareNames';

const BASEMENT_PATTERN = /^(?:b|basement|지하|-)\s*(\d+)/i;
const GROUND_PATTERN = /^(?:g|gf|ground(?: floor)?)$/i;
const UNNUMBERED_LEVEL = Number.MAX_SAFE_INTEGER;

function getFloorLevel(floor: string): number {
  const label = floor.normalize('NFKC').trim();
  if (GROUND_PATTERN.test(label)) return 0;
  const basementDigits = BASEMENT_PATTERN.exec(label)?.[1];
  if (basementDigits) return -Number(basementDigits);
  const digits = /\d+/.exec(label)?.[0];
  return digits ? Number(digits) : UNNUMBERED_LEVEL;
}

/** Orders floors from the lowest up: B2, B1, G, 2F, 10F, then labels without a number. */
export function compareFloors(first: string, second: string): number {
  return getFloorLevel(first) - getFloorLevel(second) || compareNames(first, second);
}

export interface FloorGroup<Item> {
  floor: string;
  items: Item[];
}

/** Groups `items` by floor, lowest floor first, and keeps their order within each floor. */
export function groupByFloor<Item extends { floor: string }>(items: Item[]): FloorGroup<Item>[] {
  const groups = new Map<string, FloorGroup<Item>>();
  for (const item of items) {
    const group = groups.get(item.floor) ?? { floor: item.floor, items: [] };
    group.items.push(item);
    groups.set(item.floor, group);
  }
  return [...groups.values()].sort((first, second) => compareFloors(first.floor, second.floor));
}

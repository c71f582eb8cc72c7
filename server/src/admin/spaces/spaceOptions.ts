import type { SpaceRow } from '../../db/schema/sites.js';
import type { Option } from '../ui/fields.js';

export function formatSpace({ floor, name }: Pick<SpaceRow, 'floor' | 'name'>): string {
  return `${floor} · ${name}`;
}

export function toSpaceOption(space: Pick<SpaceRow, 'id' | 'floor' | 'name'>): Option {
  return { value: space.id, label: formatSpace(space) };
}

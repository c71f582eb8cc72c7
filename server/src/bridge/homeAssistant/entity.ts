export interface Entity {
  entity_id: string;
  state: string;
  attributes: Record<string, unknown>;
}

export type Entities = ReadonlyMap<string, Entity>;

export function isAvailable(entity: Entity): boolean {
  return entity.state !== 'unavailable' && entity.state !== 'unknown';
}

export function findAvailableEntity(
  entities: Entities | undefined,
  entityId: string | null | undefined
): Entity | undefined {
  const entity = entityId ? entities?.get(entityId) : undefined;
  return entity && isAvailable(entity) ? entity : undefined;
}

export function getNumberAttribute({ attributes }: Entity, name: string): number | undefined {
  const value = attributes[name];
  return typeof value === 'number' ? value : undefined;
}

export function getTextAttribute({ attributes }: Entity, name: string): string | undefined {
  const value = attributes[name];
  return typeof value === 'string' ? value : undefined;
}

export function getListAttribute({ attributes }: Entity, name: string): string[] {
  const value = attributes[name];
  return Array.isArray(value) ? value.map(String) : [];
}

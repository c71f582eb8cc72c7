import type { Device, Space } from '../../src/common/api/types';
import { patchItems, replaceResponse, transformResponse } from './interceptors';

const LARGE_SITE_SPACE_COUNT = 500;
const SPACES_PER_FLOOR = 20;

const NAME_SUFFIXES = {
  'Hanbit Tower': 'International Finance Centre',
  'New office': 'of the regional development agency',
  'Board room': 'and executive briefing centre',
  Engineering: 'and product reliability workspace',
  Summer: 'energy saving, afternoon',
  'Demo manager': 'of facilities and workplace services',
  'Demo colleague': 'from international partnerships',
};
const NAME_PATTERN = new RegExp(Object.keys(NAME_SUFFIXES).join('|'), 'g');

export const longNames = transformResponse(
  'GET /(me|spaces|devices|presets|feedback|feedback/[^/]+)',
  body =>
    JSON.parse(
      JSON.stringify(body).replace(
        NAME_PATTERN,
        name => `${name} ${NAME_SUFFIXES[name as keyof typeof NAME_SUFFIXES]}`
      )
    )
);

function copySpace(source: Space, index: number): Space {
  const id = `space-${index}`;
  const floorNumber = 1 + Math.floor(index / SPACES_PER_FLOOR);
  const name = `${source.name} ${floorNumber * 100 + (index % SPACES_PER_FLOOR)}`;
  const units = source.units.map((unit, unitIndex) => ({
    ...unit,
    id: `${id}-unit-${unitIndex}`,
    spaceId: id,
    name: `${name} AC ${unitIndex + 1}`,
  }));
  const unitIds = units.map(unit => unit.id);
  return { ...source, id, name, floor: `${floorNumber}F`, units, unitIds };
}

export const largeSite = transformResponse<Space[]>('GET /spaces', spaces =>
  Array.from({ length: LARGE_SITE_SPACE_COUNT }, (_, index) =>
    copySpace(spaces[index % spaces.length], index)
  )
);

export const noSpaces = replaceResponse('GET /spaces', []);

export const offlineSensors = patchItems<Device>('GET /devices', ({ kind }) =>
  kind === 'sensor' ? { status: 'offline', faultCode: null } : {}
);

import { createTranslator } from '../../translations/createTranslator.js';

export const translateSpaces = createTranslator({
  en: {
    list: 'Spaces',
    description: 'Rooms and zones. Each has at most one sensor, and any number of units.',
    create: 'Add space',
    search: 'Search by name or floor',
    empty: 'This site has no spaces yet. Add one, or import them all from a spreadsheet.',
    deleteWarning: 'The space and its feedback threads are deleted for good.',
    floor: 'Floor',
    floorHint: 'As people say it, such as 3F or B1.',
    duplicateName: 'This floor already has a space with this name.',
    sensor: 'Sensor',
  },
  ko: {
    list: '공간',
    description: '방이나 구역입니다. 공간마다 센서 한 대와 에어컨 여러 대를 둘 수 있습니다.',
    create: '공간 추가',
    search: '이름 또는 층으로 검색',
    empty: '등록된 공간이 없습니다. 직접 추가하거나 스프레드시트로 한 번에 등록해 보세요.',
    deleteWarning: '공간과 이 공간의 피드백이 삭제되며 되돌릴 수 없습니다.',
    floor: '층',
    floorHint: '예: 3F, B1',
    duplicateName: '같은 층에 이름이 같은 공간이 있습니다.',
    sensor: '센서',
  },
});

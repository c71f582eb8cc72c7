import { createTranslator } from '../../translations/createTranslator.js';
import { MODE_NAMES } from '../../translations/modeNames.js';

export const translateUnits = createTranslator({
  en: {
    list: 'Units',
    description: 'The air conditioners that managers control from the app.',
    create: 'Add unit',
    search: 'Search by name, space or ID',
    empty: 'This site has no units yet. Add one for each air conditioner.',
    deleteWarning:
      'The unit’s history in the command log is deleted with it, for good. Export the log first if you need it.',
    step: 'Setpoint step',
    stepHint: 'The smallest change that the unit’s own remote can make.',
    settings: 'Settings',
    off: 'Off',
    ...MODE_NAMES.en,
    'fan.low': 'Low fan',
    'fan.mid': 'Mid fan',
    'fan.high': 'High fan',
    'fan.auto': 'Auto fan',
  },
  ko: {
    list: '에어컨',
    description: '시설 관리자가 앱에서 제어하는 에어컨입니다.',
    create: '에어컨 추가',
    search: '이름, 공간 또는 ID로 검색',
    empty: '등록된 에어컨이 없습니다. 제어할 에어컨을 추가해 보세요.',
    deleteWarning:
      '이 에어컨의 제어 기록이 함께 삭제되며 되돌릴 수 없습니다. 기록이 필요하면 먼저 내보내세요.',
    step: '온도 조절 단위',
    stepHint: '에어컨 리모컨으로 조절할 수 있는 최소 단위입니다.',
    settings: '설정',
    off: '꺼짐',
    ...MODE_NAMES.ko,
    'fan.low': '약풍',
    'fan.mid': '중풍',
    'fan.high': '강풍',
    'fan.auto': '자동풍',
  },
});

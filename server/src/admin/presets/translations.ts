import { createTranslator } from '../../translations/createTranslator.js';

export const translatePresets = createTranslator({
  en: {
    list: 'Presets',
    description: 'Settings that managers apply to whole spaces with one tap.',
    create: 'Add preset',
    search: 'Search by name',
    empty: 'This site has no presets yet. Add one, such as “Summer”: cool, 24 °C, auto fan.',
    deleteWarning:
      'The preset leaves the app, and auto mode turns off in the spaces that use it. Units keep their current settings.',
    mode: 'Mode',
    setpoint: 'Temperature (°C)',
    setpointHint: '{{minC}} to {{maxC}}, in steps of 0.5.',
    fan: 'Fan speed',
  },
  ko: {
    list: '프리셋',
    description: '앱에서 버튼 하나로 공간 전체에 적용하는 설정입니다.',
    create: '프리셋 추가',
    search: '이름으로 검색',
    empty:
      '등록된 프리셋이 없습니다. ‘여름’(냉방, 24 °C, 자동풍)처럼 자주 쓰는 설정을 추가해 보세요.',
    deleteWarning:
      '앱에서 프리셋이 사라지고, 이 프리셋을 쓰는 공간의 자동 모드가 꺼집니다. 에어컨의 현재 설정은 유지됩니다.',
    mode: '운전 모드',
    setpoint: '설정 온도(°C)',
    setpointHint: '{{minC}}~{{maxC}}, 0.5 단위',
    fan: '바람 세기',
  },
});

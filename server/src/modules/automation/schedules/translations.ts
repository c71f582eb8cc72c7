import { createTranslator } from '../../../translations/createTranslator.js';

export const translateSchedules = createTranslator({
  en: {
    unreachedTitle_one: '{{name}} did not reach 1 unit',
    unreachedTitle_other: '{{name}} did not reach {{count}} units',
    offBody_one: 'It may still be running. Open Control to check it.',
    offBody_other: 'They may still be running. Open Control to check them.',
    presetBody_one: 'It did not get the preset. Open Control to check it.',
    presetBody_other: 'They did not get the preset. Open Control to check them.',
  },
  ko: {
    unreachedTitle_one: '{{name}}: 에어컨 1대에 전달하지 못했어요',
    unreachedTitle_other: '{{name}}: 에어컨 {{count}}대에 전달하지 못했어요',
    offBody_one: '아직 켜져 있을 수 있어요. 제어 탭에서 확인해 주세요.',
    offBody_other: '아직 켜져 있을 수 있어요. 제어 탭에서 확인해 주세요.',
    presetBody_one: '프리셋이 적용되지 않았어요. 제어 탭에서 확인해 주세요.',
    presetBody_other: '프리셋이 적용되지 않았어요. 제어 탭에서 확인해 주세요.',
  },
});

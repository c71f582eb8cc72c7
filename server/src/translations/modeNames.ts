export const MODE_NAMES = {
  en: {
    'mode.cool': 'Cool',
    'mode.heat': 'Heat',
    'mode.dry': 'Dry',
    'mode.fan': 'Fan',
    'mode.auto': 'Auto',
  },
  ko: {
    'mode.cool': '냉방',
    'mode.heat': '난방',
    'mode.dry': '제습',
    'mode.fan': '송풍',
    'mode.auto': '자동',
  },
};

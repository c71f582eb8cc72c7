import { createTranslator } from '../../translations/createTranslator.js';

export const translateAlert = createTranslator({
  en: {
    faultTitle: 'Fault · {{deviceName}}',
    faultBody: 'The device reports a fault.',
    faultBodyWithCode: 'The device reports fault {{faultCode}}.',
    hubTitle: 'Hub offline · {{deviceName}}',
    hubBody: 'Its sensors and air conditioners cannot be reached. Check its power and network.',
    airTitle: 'Poor air · {{floor}} {{spaceName}}',
    airBody: '{{metrics}}. Check the ventilation.',
    co2Ppm: 'CO₂ {{value}} ppm',
    tvocPpb: 'TVOC {{value}} ppb',
    pm10: 'PM10 {{value}} µg/m³',
    pm25: 'PM2.5 {{value}} µg/m³',
  },
  ko: {
    faultTitle: '기기 고장 · {{deviceName}}',
    faultBody: '기기에서 고장을 알려 왔어요.',
    faultBodyWithCode: '기기에서 고장을 알려 왔어요. (코드 {{faultCode}})',
    hubTitle: '허브 연결 끊김 · {{deviceName}}',
    hubBody: '센서와 에어컨에 연결할 수 없어요. 허브의 전원과 네트워크를 확인해 주세요.',
    airTitle: '공기질 나쁨 · {{floor}} {{spaceName}}',
    airBody: '{{metrics}}. 환기 상태를 확인해 주세요.',
    co2Ppm: 'CO₂ {{value}} ppm',
    tvocPpb: 'TVOC {{value}} ppb',
    pm10: '미세먼지 {{value}} µg/m³',
    pm25: '초미세먼지 {{value}} µg/m³',
  },
});

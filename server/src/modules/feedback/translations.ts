import { createTranslator } from '../../translations/createTranslator.js';
import { MODE_NAMES } from '../../translations/modeNames.js';

export const translateFeedback = createTranslator({
  en: {
    'kind.hot': 'Too hot',
    'kind.cold': 'Too cold',
    'kind.stuffy': 'Stuffy',
    ...MODE_NAMES.en,
    'fan.low': 'low',
    'fan.mid': 'mid',
    'fan.high': 'high',
    'fan.auto': 'auto',
    'band.good': 'good',
    'band.fair': 'fair',
    'band.poor': 'poor',

    proposal: '{{unitName}}: {{changes}}.',
    'proposal.power': 'turn it on',
    'proposal.mode': 'switch to {{mode}}',
    'proposal.lower': 'lower by {{differenceC}}\u00a0°C to {{setpointC}}\u00a0°C',
    'proposal.raise': 'raise by {{differenceC}}\u00a0°C to {{setpointC}}\u00a0°C',
    'proposal.fan': 'set the fan to {{fan}}',
    applied: '{{unitName}} was {{changes}}. Give it a few minutes to take effect.',
    'applied.power': 'turned on',
    'applied.mode': 'switched to {{mode}}',
    'applied.lower': 'lowered by {{differenceC}}\u00a0°C to {{setpointC}}\u00a0°C',
    'applied.raise': 'raised by {{differenceC}}\u00a0°C to {{setpointC}}\u00a0°C',
    'applied.fan': 'set to {{fan}} fan speed',

    'climate.room': 'The room is {{tempC}}\u00a0°C.',
    'climate.roomWithHumidity': 'The room is {{tempC}}\u00a0°C with {{humidityPct}}% humidity.',
    'climate.unknown': 'The room has no current temperature reading.',
    'climate.outdoor': 'It is {{tempC}}\u00a0°C outside.',
    'climate.co2': 'CO₂ is {{co2Ppm}}\u00a0ppm ({{band}}).',
    'climate.ventilation': 'The fan moves the air, but only ventilation lowers CO₂.',

    'withheld.no_available_unit':
      'No air conditioner in this space can be reached right now. This stays open for a manager to look into.',
    'withheld.at_minimum_setpoint':
      'The air conditioner is already at its lowest setting, 18\u00a0°C. This stays open for a manager to look into.',
    'withheld.at_maximum_setpoint':
      'The air conditioner is already at its highest setting, 30\u00a0°C. This stays open for a manager to look into.',
    'withheld.hot_outdoors':
      'The air conditioner is already off, and it is too hot outside for heating. This stays open for a manager to look into.',
    'withheld.fan_already_high':
      'The fan is already on high. This stays open for a manager to look into.',
    apply_failed: '{{unitName}} did not confirm the change, so this feedback stays open.',
    resolved: 'A manager marked this as resolved.',
    dismissed: 'A manager reviewed this and left the settings as they are.',

    'warning.recently_applied':
      'The same feedback was acted on here in the last 30 minutes. The room may still be catching up.',
    'warning.opposite_feedback': 'Someone else in this space reports the opposite: “{{kind}}”.',

    'notification.feedbackTitle': '{{kind}} · {{floor}} {{spaceName}}',
    'notification.feedbackBody': '{{authorName}} sent feedback.',
    'notification.replyTitle': '{{authorName}} replied · {{spaceName}}',
    'notification.resolvedTitle': 'Resolved · {{spaceName}}',
    'notification.dismissedTitle': 'Reviewed · {{spaceName}}',
  },
  ko: {
    'kind.hot': '더워요',
    'kind.cold': '추워요',
    'kind.stuffy': '답답해요',
    ...MODE_NAMES.ko,
    'fan.low': '약풍',
    'fan.mid': '중풍',
    'fan.high': '강풍',
    'fan.auto': '자동풍',
    'band.good': '좋음',
    'band.fair': '보통',
    'band.poor': '나쁨',

    proposal: '{{unitName}}: {{changes}}.',
    'proposal.power': '전원 켜기',
    'proposal.mode': '{{mode}} 모드로 전환',
    'proposal.lower': '{{differenceC}}\u00a0°C 낮춰 {{setpointC}}\u00a0°C로 설정',
    'proposal.raise': '{{differenceC}}\u00a0°C 높여 {{setpointC}}\u00a0°C로 설정',
    'proposal.fan': '{{fan}}으로 설정',
    applied: '{{unitName}} 설정을 바꿨어요: {{changes}}. 몇 분 뒤면 달라질 거예요.',
    'applied.power': '전원 켬',
    'applied.mode': '{{mode}} 모드',
    'applied.lower': '{{differenceC}}\u00a0°C 낮춰 {{setpointC}}\u00a0°C',
    'applied.raise': '{{differenceC}}\u00a0°C 높여 {{setpointC}}\u00a0°C',
    'applied.fan': '{{fan}}',

    'climate.room': '실내 온도는 {{tempC}}\u00a0°C예요.',
    'climate.roomWithHumidity': '실내 온도는 {{tempC}}\u00a0°C, 습도는 {{humidityPct}}%예요.',
    'climate.unknown': '지금은 실내 온도를 알 수 없어요.',
    'climate.outdoor': '실외는 {{tempC}}\u00a0°C예요.',
    'climate.co2': 'CO₂는 {{co2Ppm}}\u00a0ppm({{band}})이에요.',
    'climate.ventilation': '바람은 공기를 순환시킬 뿐, CO₂는 환기해야 낮아져요.',

    'withheld.no_available_unit':
      '지금은 이 공간에 연결된 에어컨이 없어요. 관리자가 살펴볼 수 있도록 열어 두었어요.',
    'withheld.at_minimum_setpoint':
      '에어컨이 이미 최저 온도인 18\u00a0°C로 설정되어 있어요. 관리자가 살펴볼 수 있도록 열어 두었어요.',
    'withheld.at_maximum_setpoint':
      '에어컨이 이미 최고 온도인 30\u00a0°C로 설정되어 있어요. 관리자가 살펴볼 수 있도록 열어 두었어요.',
    'withheld.hot_outdoors':
      '에어컨은 이미 꺼져 있고, 바깥이 더워 난방은 권하지 않아요. 관리자가 살펴볼 수 있도록 열어 두었어요.',
    'withheld.fan_already_high':
      '바람 세기가 이미 강풍이에요. 관리자가 살펴볼 수 있도록 열어 두었어요.',
    apply_failed: '{{unitName}}에서 변경을 확인하지 못해 피드백을 열어 두었어요.',
    resolved: '관리자가 해결됨으로 표시했어요.',
    dismissed: '관리자가 확인한 뒤 지금 설정을 유지하기로 했어요.',

    'warning.recently_applied':
      '최근 30분 안에 같은 피드백을 반영했어요. 효과가 나타나는 중일 수 있어요.',
    'warning.opposite_feedback': '이 공간에 반대 의견(‘{{kind}}’)도 접수되어 있어요.',

    'notification.feedbackTitle': '{{kind}} · {{floor}} {{spaceName}}',
    'notification.feedbackBody': '{{authorName}} 님이 피드백을 보냈어요.',
    'notification.replyTitle': '{{authorName}} 님의 답글 · {{spaceName}}',
    'notification.resolvedTitle': '해결됨 · {{spaceName}}',
    'notification.dismissedTitle': '검토 완료 · {{spaceName}}',
  },
});

import { createTranslator } from '../../translations/createTranslator.js';

export const translateAuth = createTranslator({
  en: {
    subject: 'Your Mildair sign-in code',
    appBody:
      'Your code is {{code}}\n\nEnter it in the Mildair app within {{minutes}} minutes. If you did not ask for it, you can ignore this message.\n',
    consoleBody:
      'Your code is {{code}}\n\nEnter it in the Mildair admin console within {{minutes}} minutes. If you did not ask for it, you can ignore this message.\n',
  },
  ko: {
    subject: '마일드에어 로그인 인증번호',
    appBody:
      '인증번호: {{code}}\n\n{{minutes}}분 안에 마일드에어 앱에 입력해 주세요. 요청하지 않으셨다면 이 메일은 무시하셔도 됩니다.\n',
    consoleBody:
      '인증번호: {{code}}\n\n{{minutes}}분 안에 마일드에어 관리 콘솔에 입력해 주세요. 요청하지 않으셨다면 이 메일은 무시하셔도 됩니다.\n',
  },
});

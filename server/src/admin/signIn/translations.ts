import { createTranslator } from '../../translations/createTranslator.js';

export const translateSignIn = createTranslator({
  en: {
    title: 'Sign in',
    description: 'We will e-mail you a one-time code.',
    email: 'E-mail address',
    sendCode: 'Send code',
    codeTitle: 'Check your e-mail',
    codeDescription: 'If {{email}} belongs to an administrator, a six-digit code is on its way.',
    code: 'Code',
    codeFormat: 'Enter the six digits from the e-mail.',
    codeRejected: 'That code is wrong or has expired. Try again, or ask for a new one.',
    resendCode: 'Send a new code',
    changeEmail: 'Change address',
  },
  ko: {
    title: '로그인',
    description: '이메일로 일회용 인증번호를 보내 드립니다.',
    email: '이메일 주소',
    sendCode: '인증번호 받기',
    codeTitle: '이메일을 확인해 주세요',
    codeDescription: '{{email}} 주소가 관리자로 등록되어 있다면 6자리 인증번호가 발송됩니다.',
    code: '인증번호',
    codeFormat: '이메일로 받은 숫자 6자리를 입력해 주세요.',
    codeRejected: '인증번호가 틀렸거나 만료되었습니다. 다시 입력하거나 새로 받아 주세요.',
    resendCode: '인증번호 다시 받기',
    changeEmail: '주소 변경',
  },
});

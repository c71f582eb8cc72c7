import { createTranslator } from '../../translations/createTranslator.js';
import { MAX_UPLOAD_MEGABYTES } from '../http/bodyParsers.js';
import { CONSOLE_PATH } from '../paths.js';
import { LinkButton } from './Button.js';
import { CenteredLayout } from './CenteredLayout.js';
import { useTranslate } from './pageContext.js';

export type ErrorKind =
  | 'notFound'
  | 'invalidRequest'
  | 'formExpired'
  | 'tooLarge'
  | 'rateLimited'
  | 'mailUnavailable'
  | 'httpsRequired'
  | 'unexpected';

const translateError = createTranslator({
  en: {
    home: 'Back to the console',
    'notFound.title': 'Page not found',
    'notFound.text': 'The address is wrong, or what it pointed to has been deleted.',
    'invalidRequest.title': 'That request could not be read',
    'invalidRequest.text': 'Nothing was changed. Go back and try again.',
    'formExpired.title': 'This form has expired',
    'formExpired.text': 'Nothing was changed. Go back, reload the page and send it again.',
    'tooLarge.title': 'That is too large',
    'tooLarge.text': 'Nothing was changed. An import takes one file of up to {{megabytes}} MB.',
    'rateLimited.title': 'Too many attempts',
    'rateLimited.text': 'Wait a few minutes, then ask for a new code.',
    'mailUnavailable.title': 'The code could not be sent',
    'mailUnavailable.text':
      'The mail server did not accept the message. Try again, or check SMTP_URL on the server.',
    'httpsRequired.title': 'HTTPS is required',
    'httpsRequired.text':
      'Open the console with https://, or on the server itself. Behind a proxy, set TRUSTED_PROXIES.',
    'unexpected.title': 'Something went wrong',
    'unexpected.text': 'Go back and try again. If it happens again, the server log has the cause.',
  },
  ko: {
    home: '콘솔로 돌아가기',
    'notFound.title': '페이지를 찾을 수 없습니다',
    'notFound.text': '주소가 잘못되었거나 이미 삭제된 항목입니다.',
    'invalidRequest.title': '요청을 처리할 수 없습니다',
    'invalidRequest.text': '변경된 내용은 없습니다. 이전 화면에서 다시 시도해 주세요.',
    'formExpired.title': '입력 화면이 만료되었습니다',
    'formExpired.text': '변경된 내용은 없습니다. 이전 화면을 새로고침한 뒤 다시 시도해 주세요.',
    'tooLarge.title': '용량이 너무 큽니다',
    'tooLarge.text': '변경된 내용은 없습니다. {{megabytes}}MB 이하의 파일 하나만 올릴 수 있습니다.',
    'rateLimited.title': '시도 횟수를 초과했습니다',
    'rateLimited.text': '몇 분 뒤에 인증번호를 다시 요청해 주세요.',
    'mailUnavailable.title': '인증번호를 보내지 못했습니다',
    'mailUnavailable.text':
      '메일 서버가 응답하지 않습니다. 다시 시도하거나 서버의 SMTP_URL 설정을 확인해 주세요.',
    'httpsRequired.title': 'HTTPS 연결이 필요합니다',
    'httpsRequired.text':
      'https:// 주소로 접속하거나 서버에서 직접 열어 주세요. 프록시를 쓴다면 TRUSTED_PROXIES를 설정하세요.',
    'unexpected.title': '문제가 발생했습니다',
    'unexpected.text': '이전 화면에서 다시 시도해 주세요. 계속되면 서버 로그를 확인하세요.',
  },
});

export function ErrorPage({ kind }: { kind: ErrorKind }) {
  const t = useTranslate(translateError);
  return (
    <CenteredLayout
      title={t(`${kind}.title`)}
      description={t(`${kind}.text`, { megabytes: MAX_UPLOAD_MEGABYTES })}
    >
      {kind !== 'httpsRequired' && (
        <LinkButton href={CONSOLE_PATH} label={t('home')} variant="primary" />
      )}
    </CenteredLayout>
  );
}

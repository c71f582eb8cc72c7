import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~common/translations/getErrorMessage';

import { Notice } from './Notice';

interface LoadErrorNoticeProps {
  /** Says which part of the screen is missing. */
  title: string;
  errorCode: string;
  onRetry: () => void;
}

export function LoadErrorNotice({ title, errorCode, onRetry }: LoadErrorNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="cloud-alert-outline"
      tone="fair"
      title={title}
      message={getErrorMessage(t, errorCode)}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}

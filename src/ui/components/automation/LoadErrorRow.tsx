import { useTranslation } from 'react-i18next';

import type { ApiError } from '~common/api/apiResult';
import { getErrorMessage } from '~common/translations/getErrorMessage';
import { Button } from '~ui/presentation/Button';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';

interface LoadErrorRowProps {
  title: string;
  errorCode: ApiError['code'];
  onRetry: () => void;
}

export function LoadErrorRow({ title, errorCode, onRetry }: LoadErrorRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconCircle icon="cloud-alert-outline" tone="fair" />}
      title={title}
      subtitle={getErrorMessage(t, errorCode)}
      control={
        <Button compact variant="tonal" label={t('common.actions.retry')} onPress={onRetry} />
      }
    />
  );
}

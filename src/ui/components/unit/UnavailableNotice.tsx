import { useTranslation } from 'react-i18next';

import type { AcUnit } from '~common/api/types';
import { UNAVAILABLE_APPEARANCES } from '~ui/components/control/controlAppearances';
import { useUnavailableText } from '~ui/hooks/useUnavailableText';
import { Notice } from '~ui/presentation/Notice';

export function UnavailableNotice({ unit: { id, unavailableReason } }: { unit: AcUnit }) {
  const { t } = useTranslation();
  const title = useUnavailableText(id, unavailableReason);
  if (!unavailableReason) return null;

  return (
    <Notice
      {...UNAVAILABLE_APPEARANCES[unavailableReason]}
      title={title}
      message={t(`control.unavailable.${unavailableReason}.message`)}
    />
  );
}

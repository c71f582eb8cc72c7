import { useTranslation } from 'react-i18next';

import { formatSettings } from '~features/Commands/settingsText';
import { selectPresetById } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { MODE_APPEARANCES } from '~ui/presentation/appearances';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';

interface AutoModePresetRowProps {
  presetId: string | null;
  /** Undefined while the preset cannot be changed. */
  onPress?: () => void;
}

export function AutoModePresetRow({ presetId, onPress }: AutoModePresetRowProps) {
  const { t } = useTranslation();
  const preset = useAppSelector(state => (presetId ? selectPresetById(state, presetId) : null));
  const pressProps = { onPress, showChevron: onPress !== undefined };

  if (!preset) {
    return (
      <ListRow
        leading={<IconCircle icon="tune-variant" tone="primary" />}
        title={t('automation.picker.title')}
        {...pressProps}
      />
    );
  }
  return (
    <ListRow
      leading={<IconCircle {...MODE_APPEARANCES[preset.mode]} />}
      title={t('automation.basePreset', { name: preset.name })}
      subtitle={formatSettings(t, preset)}
      {...pressProps}
    />
  );
}

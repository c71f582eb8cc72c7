import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { formatSettings } from '~features/Commands/settingsText';
import { selectPresets } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { MODE_APPEARANCES } from '~ui/presentation/appearances';
import { BottomSheet } from '~ui/presentation/BottomSheet';
import { EmptyState } from '~ui/presentation/EmptyState';
import { Icon } from '~ui/presentation/Icon';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';

interface AutoModePresetSheetProps {
  visible: boolean;
  selectedId: string | null;
  onSelect: (presetId: string) => void;
  onDismiss: () => void;
}

export function AutoModePresetSheet({
  selectedId,
  onSelect,
  ...sheetProps
}: AutoModePresetSheetProps) {
  const { t } = useTranslation();
  const presets = useAppSelector(selectPresets).filter(
    ({ mode }) => mode === 'cool' || mode === 'heat'
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={t('automation.picker.title')}
      subtitle={t('automation.picker.subtitle')}
    >
      <ScrollView>
        {presets.map(preset => (
          <ListRow
            key={preset.id}
            role="radio"
            aria-checked={preset.id === selectedId}
            leading={<IconCircle {...MODE_APPEARANCES[preset.mode]} />}
            title={preset.name}
            subtitle={formatSettings(t, preset)}
            trailing={preset.id === selectedId && <Icon name="check" size={22} color="primary" />}
            onPress={() => onSelect(preset.id)}
          />
        ))}
        {presets.length === 0 && (
          <EmptyState
            icon="tune-variant"
            title={t('automation.picker.emptyTitle')}
            message={t('automation.picker.emptyMessage')}
          />
        )}
      </ScrollView>
    </BottomSheet>
  );
}

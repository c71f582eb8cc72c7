import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { joinDetails } from '~common/format/joinDetails';
import { formatTemperature } from '~common/format/numbers';
import { useSpace } from '~ui/hooks/useSpace';
import { AppText } from '~ui/presentation/AppText';
import { Card } from '~ui/presentation/Card';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';

import { SpacePickerSheet } from './SpacePickerSheet';

interface SpaceFieldProps {
  value: string | null;
  onChange: (spaceId: string) => void;
  hasError: boolean;
  disabled: boolean;
}

export function SpaceField({ value, onChange, hasError, disabled }: SpaceFieldProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { space, isLive } = useSpace(value ?? '');
  const tempC = (isLive ? space?.latestReading?.tempC : null) ?? null;
  const details = joinDetails(space?.floor, tempC !== null && formatTemperature(tempC));

  return (
    <Card padded={false} outlineTone={hasError ? 'poor' : undefined}>
      <ListRow
        leading={<IconCircle icon="map-marker-outline" tone={hasError ? 'poor' : 'muted'} />}
        title={space?.name ?? t('feedback.compose.chooseSpace')}
        subtitle={hasError ? t('feedback.compose.spaceRequired') : details}
        subtitleColor={hasError ? 'poor' : 'muted'}
        trailing={
          space && (
            <AppText variant="smallLabel" color="primary">
              {t('feedback.compose.changeSpace')}
            </AppText>
          )
        }
        showChevron={!space}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetVisible(true);
        }}
      />
      <SpacePickerSheet
        visible={isSheetVisible}
        selectedId={value}
        onSelect={spaceId => {
          setIsSheetVisible(false);
          onChange(spaceId);
        }}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Tone } from '~common/theme/palettes';
import { useAppTheme } from '~common/theme/useAppTheme';
import { IconButton } from '~ui/presentation/IconButton';

export const STEP_BUTTON_SIZE = 52;

interface StepButtonProps {
  direction: 1 | -1;
  tone: Tone;
  disabled: boolean;
  onPress: () => void;
}

export function StepButton({ direction, tone, ...buttonProps }: StepButtonProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <IconButton
      {...buttonProps}
      icon={direction === 1 ? 'plus' : 'minus'}
      label={t(direction === 1 ? 'control.dial.raise' : 'control.dial.lower')}
      style={[styles.button, { borderColor: colors[tone] }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: STEP_BUTTON_SIZE, height: STEP_BUTTON_SIZE, borderWidth: 1 },
});

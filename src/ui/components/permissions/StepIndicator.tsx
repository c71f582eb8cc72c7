import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { Row } from '~ui/layouts/Row';

export function StepIndicator({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <Row
      accessible
      role="img"
      aria-label={t('permissions.step', { number: stepIndex + 1, total: stepCount })}
      gap={6}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === stepIndex && styles.current,
            { backgroundColor: index === stepIndex ? colors.primary : colors.muted },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: radius.round },
  current: { width: 22 },
});

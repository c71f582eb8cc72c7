import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '~common/theme/tokens';
import { IconButton } from '~ui/presentation/IconButton';

import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface DetailScreenProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  trailing?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function DetailScreen({ onBack, footer, children, ...headerProps }: DetailScreenProps) {
  const { t } = useTranslation();

  return (
    <Screen footer={footer}>
      <ScreenHeader
        {...headerProps}
        titleVariant="header"
        leading={
          <IconButton icon="chevron-left" label={t('common.actions.back')} onPress={onBack} />
        }
        style={styles.header}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.sm },
});

import { StyleSheet } from 'react-native';

import { spacing } from '~common/theme/tokens';

import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="smallLabel" color="muted" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, paddingHorizontal: 2 },
});

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '~common/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { SectionLabel } from './SectionLabel';

interface RowGroupProps {
  label?: string;
  footnote?: string;
  children: ReactNode;
}

/** Rows in one card with dividers between them, as in grouped settings. */
export function RowGroup({ label, footnote, children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {label && <SectionLabel>{label}</SectionLabel>}
      <Card padded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <AppText variant="secondary" color="muted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  divider: { height: 1, marginHorizontal: spacing.card },
  footnote: { paddingHorizontal: 2 },
});

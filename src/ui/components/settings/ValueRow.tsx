import { StyleSheet } from 'react-native';

import { AppText } from '~ui/presentation/AppText';
import type { IconName } from '~ui/presentation/Icon';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';

interface ValueRowProps {
  icon: IconName;
  title: string;
  value: string | undefined;
}

export function ValueRow({ icon, title, value }: ValueRowProps) {
  return (
    <ListRow
      accessible
      leading={<IconCircle icon={icon} tone="muted" />}
      title={title}
      trailing={
        <AppText color="muted" style={styles.value}>
          {value}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1, textAlign: 'right' } });

import { StyleSheet, View } from 'react-native';

import { spacing } from '~common/theme/tokens';
import { useAnnouncement } from '~ui/hooks/useAnnouncement';

import type { Appearance } from './appearances';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconCircle } from './IconCircle';

interface NoticeProps extends Appearance {
  title?: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'disabled'>;
}

/** An inline explanation of a failure or restriction, with the next action. */
export function Notice({ icon, tone, title, message, action }: NoticeProps) {
  useAnnouncement(title ?? message);

  return (
    <Card role="alert" style={styles.notice}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.text}>
        {title && <AppText variant="label">{title}</AppText>}
        <AppText variant="secondary" color={title ? 'muted' : 'text'}>
          {message}
        </AppText>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.screen,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});

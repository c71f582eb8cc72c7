import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails } from '~common/format/joinDetails';
import { getTintColor } from '~common/theme/colorMixing';
import { spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { type Author, useAuthor } from '~ui/hooks/useAuthor';
import { Row } from '~ui/layouts/Row';
import { AppText } from '~ui/presentation/AppText';
import { Card } from '~ui/presentation/Card';
import { Icon } from '~ui/presentation/Icon';

const TAIL_RADIUS = 6;

interface MessageBubbleProps {
  author: Author;
  timestamp: string;
  body: string;
  attachment?: ReactNode;
}

export function MessageBubble({ author, timestamp, body, attachment }: MessageBubbleProps) {
  const { colors } = useAppTheme();
  const { type, name } = useAuthor(author);
  const isAssistant = type === 'assistant';

  return (
    <Card
      style={[
        styles.bubble,
        Boolean(attachment) && styles.wide,
        type === 'own'
          ? [styles.own, { backgroundColor: getTintColor(colors, 'primary') }]
          : styles.incoming,
      ]}
    >
      <Row gap={spacing.xs}>
        {isAssistant && <Icon name="auto-fix" size={14} color="primary" />}
        <AppText variant="caption" color={isAssistant ? 'primary' : 'muted'} style={styles.byline}>
          {joinDetails(name, timestamp)}
        </AppText>
      </Row>
      <AppText selectable>{body}</AppText>
      {attachment}
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '84%', gap: 3, paddingVertical: spacing.md },
  wide: { width: '84%' },
  own: { alignSelf: 'flex-end', borderTopRightRadius: TAIL_RADIUS },
  incoming: { alignSelf: 'flex-start', borderTopLeftRadius: TAIL_RADIUS },
  byline: { flexShrink: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { AppText } from '~ui/presentation/AppText';
import { Icon } from '~ui/presentation/Icon';
import { Touchable } from '~ui/presentation/Touchable';

import { RemotePhoto } from './RemotePhoto';

export function PhotoAttachment({ feedbackId, path }: { feedbackId: string; path: string }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const [hasFailed, setHasFailed] = useState(false);
  const frameStyle = [styles.frame, { backgroundColor: colors.raisedSurface }];

  if (hasFailed) {
    return (
      <Touchable onPress={() => setHasFailed(false)} style={frameStyle}>
        <Icon name="image-broken-variant" size={28} color="muted" />
        <AppText variant="secondary" color="muted" centered>
          {t('feedback.attachment.photoFailed')}
        </AppText>
        <AppText variant="smallLabel" color="primary">
          {t('common.actions.retry')}
        </AppText>
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={t('feedback.attachment.viewPhoto')}
      onPress={() => navigation.navigate('PhotoViewer', { feedbackId })}
      style={frameStyle}
    >
      <Icon name="image-outline" size={28} color="muted" />
      <RemotePhoto path={path} contentFit="cover" onError={() => setHasFailed(true)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 148,
    marginTop: 6,
    marginBottom: 2,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
});

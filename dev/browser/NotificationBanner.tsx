import { useEffect, useState, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { Notification } from '~common/api/types';
import { fontFamilies } from '~common/theme/typography';

import type { createFakeNotificationPresenter } from '../fakes/fakeNotifications';

const VISIBLE_DURATION_MS = 8000;

interface NotificationBannerProps {
  presenter: ReturnType<typeof createFakeNotificationPresenter>;
  onOpen: (notification: Notification) => void;
}

/** Shows the newest notification as a phone's system banner does. */
export function NotificationBanner({ presenter, onOpen }: NotificationBannerProps) {
  const notification = useSyncExternalStore(presenter.subscribe, () =>
    presenter.notifications.at(-1)
  );
  const [hiddenId, setHiddenId] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setHiddenId(notification?.id), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification || notification.id === hiddenId) return null;
  return (
    <View role="status" aria-label="System notification" style={styles.container}>
      <Pressable
        role="button"
        onPress={() => {
          setHiddenId(notification.id);
          onOpen(notification);
        }}
        style={styles.banner}
      >
        <Text style={styles.title}>{notification.title}</Text>
        <Text numberOfLines={2} style={styles.body}>
          {notification.body}
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 8, left: 8, right: 8 },
  banner: {
    gap: 2,
    padding: 14,
    borderRadius: 20,
    backgroundColor: '#F2F2F7',
    boxShadow: '0 6px 24px #00000059',
  },
  title: { fontFamily: fontFamilies.medium, fontSize: 15, color: '#111111' },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, color: '#3A3A3C' },
});

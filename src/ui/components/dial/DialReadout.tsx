import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatTemperature } from '~common/format/numbers';
import type { Tone } from '~common/theme/palettes';
import { spacing } from '~common/theme/tokens';
import { AppText } from '~ui/presentation/AppText';
import { Icon } from '~ui/presentation/Icon';
import { Temperature } from '~ui/presentation/Temperature';

// The text has to fit inside the ring.
const MAX_FONT_SCALE = 1.2;
const BADGE_HEIGHT = 22;

interface DialReadoutProps {
  caption: string;
  tone: Tone;
  /** Null in fan mode. */
  setpointC: number | null;
  roomC: number | null;
  badge?: ReactNode;
}

export function DialReadout({ caption, tone, setpointC, roomC, badge }: DialReadoutProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.readout}>
      <AppText variant="label" color={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {caption}
      </AppText>
      {setpointC === null ? (
        <View style={styles.fanIcon}>
          <Icon name="fan" size={56} color={tone} />
        </View>
      ) : (
        <Temperature valueC={setpointC} size="large" color={tone === 'muted' ? 'muted' : 'text'} />
      )}
      <AppText variant="secondary" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatRoomText(t, roomC)}
      </AppText>
      <View style={styles.badge}>{badge}</View>
    </View>
  );
}

export const formatRoomText = (t: TFunction, roomC: number | null) =>
  roomC === null
    ? t('control.dial.noRoomReading')
    : t('control.dial.room', { temperature: formatTemperature(roomC) });

const styles = StyleSheet.create({
  readout: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.md,
    pointerEvents: 'none',
  },
  fanIcon: { height: 70, justifyContent: 'center' },
  badge: { minHeight: BADGE_HEIGHT, marginTop: 6 },
});

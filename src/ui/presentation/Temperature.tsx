import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber, formatTemperature } from '~common/format/numbers';
import type { ForegroundColor } from '~common/theme/palettes';
import { fontFamilies } from '~common/theme/typography';

import { AppText } from './AppText';

// These digits are already large; doubling them would push the rest of a row off the screen.
const MAX_FONT_SCALE = 1.3;

interface TemperatureProps {
  valueC: number | null;
  size?: 'large' | 'medium';
  color?: ForegroundColor;
}

/** A large light number with the unit stacked over its decimal. */
export function Temperature({ valueC, size = 'medium', color = 'text' }: TemperatureProps) {
  const { t } = useTranslation();
  const [integerPart, decimalPart] = formatNumber(valueC, 1).split('.');
  const sizeStyles = SIZE_STYLES[size];

  return (
    <View
      accessible
      role="img"
      aria-label={valueC === null ? t('common.noValue') : formatTemperature(valueC)}
      style={styles.row}
    >
      <AppText
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.integer, sizeStyles.integer]}
      >
        {integerPart}
      </AppText>
      {decimalPart && (
        <View style={sizeStyles.column}>
          <AppText color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE} style={sizeStyles.unit}>
            °C
          </AppText>
          <AppText color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} style={sizeStyles.decimal}>
            .{decimalPart}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  integer: { fontFamily: fontFamilies.light },
});

const SIZE_STYLES = {
  large: StyleSheet.create({
    integer: { fontSize: 64, lineHeight: 70, letterSpacing: -2 },
    column: { marginLeft: 3 },
    unit: { fontSize: 21, lineHeight: 28 },
    decimal: { fontSize: 27, lineHeight: 30 },
  }),
  medium: StyleSheet.create({
    integer: { fontSize: 34, lineHeight: 40, letterSpacing: -1 },
    column: { marginLeft: 2 },
    unit: { fontSize: 11, lineHeight: 14 },
    decimal: { fontSize: 15, lineHeight: 17 },
  }),
};

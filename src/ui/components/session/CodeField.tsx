import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { radius, spacing } from '~common/theme/tokens';
import { useAppTheme } from '~common/theme/useAppTheme';
import { CODE_LENGTH } from '~features/Session/signInSchemas';
import { Row } from '~ui/layouts/Row';
import { AppText } from '~ui/presentation/AppText';
import { FieldError } from '~ui/presentation/FieldError';

// Six cells share 288 points on the narrowest screen.
const MAX_FONT_SCALE = 1.5;

interface CodeFieldProps {
  label: string;
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** One text input lies over the cells, so that paste, autofill and screen readers work. */
export function CodeField({ label, value, error, onChangeText }: CodeFieldProps) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number) {
    if (isFocused && index === value.length) return colors.primary;
    return error ? colors.poor : colors.border;
  }

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="smallLabel" color="muted">
        {label}
      </AppText>
      <View>
        <Row aria-hidden gap={spacing.sm}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
              ]}
            >
              <AppText variant="value" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});

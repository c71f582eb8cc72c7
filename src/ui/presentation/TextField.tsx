import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { radius, sizes, spacing } from '~common/theme/tokens';
import { fontFamilies } from '~common/theme/typography';
import { useAppTheme } from '~common/theme/useAppTheme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Shown at the bottom right, such as `12 / 300`. */
  counter?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  counter,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;

  return (
    <View style={styles.container}>
      <AppText aria-hidden variant="smallLabel" color="muted">
        {label}
      </AppText>
      <View
        style={[
          styles.field,
          { backgroundColor: colors.surface, borderColor: error ? colors.poor : validBorderColor },
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.primary}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
        />
        {counter && (
          <AppText variant="caption" color={error ? 'poor' : 'muted'} style={styles.counter}>
            {counter}
          </AppText>
        )}
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: { borderRadius: radius.card, borderWidth: 1 },
  input: {
    minHeight: sizes.button + 2,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end', paddingHorizontal: spacing.card, paddingBottom: spacing.gap },
});

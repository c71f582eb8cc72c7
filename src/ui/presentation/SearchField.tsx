import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { radius, sizes, spacing } from '~common/theme/tokens';
import { typeScale } from '~common/theme/typography';
import { useAppTheme } from '~common/theme/useAppTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  placeholder: string;
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Icon name="magnify" size={22} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        selectionColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="muted"
          label={t('common.actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.card,
    paddingRight: spacing.xs,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    padding: 0,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { spacing } from '~common/theme/tokens';
import type { Language } from '~common/translations/i18n';
import { findSupportedLanguage } from '~features/Language/currentLanguage';
import { languageSelected } from '~features/Language/languageActions';
import { SectionLabel } from '~ui/presentation/SectionLabel';
import { SegmentedControl, type SegmentOption } from '~ui/presentation/SegmentedControl';

// Each name is in its own language, so that it can be found from the other one.
const LANGUAGE_OPTIONS: SegmentOption<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'ko', label: '한국어' },
];

export function LanguageSettings() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  return (
    <View style={styles.group}>
      <SectionLabel>{t('settings.language')}</SectionLabel>
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={findSupportedLanguage([i18n.language])}
        onChange={language => dispatch(languageSelected(language))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });

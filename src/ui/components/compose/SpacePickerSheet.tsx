import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { compareFloors } from '~common/format/floors';
import { spacing } from '~common/theme/tokens';
import { selectFilteredSpaces } from '~features/Monitoring/spaceSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { AppText } from '~ui/presentation/AppText';
import { BottomSheet } from '~ui/presentation/BottomSheet';
import { Icon } from '~ui/presentation/Icon';
import { ListRow } from '~ui/presentation/ListRow';
import { SearchField } from '~ui/presentation/SearchField';

interface SpaceOptionsProps {
  selectedId: string | null;
  onSelect: (spaceId: string) => void;
}

function SpaceOptions({ selectedId, onSelect }: SpaceOptionsProps) {
  const { t } = useTranslation();
  // A constant height keeps the search field above the keyboard while the results shrink.
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const spaces = useAppSelector(state => selectFilteredSpaces(state, { query }), shallowEqual);

  return (
    <View style={[styles.options, { height }]}>
      <View style={styles.search}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('feedback.compose.searchSpaces')}
        />
      </View>
      <FlatList
        role="radiogroup"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        data={[...spaces].sort((first, second) => compareFloors(first.floor, second.floor))}
        extraData={selectedId}
        renderItem={({ item }) => (
          <ListRow
            role="radio"
            aria-checked={item.id === selectedId}
            title={item.name}
            titleColor={item.id === selectedId ? 'primary' : 'text'}
            subtitle={item.floor}
            trailing={item.id === selectedId && <Icon name="check" size={22} color="primary" />}
            onPress={() => {
              Keyboard.dismiss();
              onSelect(item.id);
            }}
            style={styles.row}
          />
        )}
        ListEmptyComponent={
          <AppText color="muted" centered style={styles.empty}>
            {t('feedback.compose.noSpaces')}
          </AppText>
        }
      />
    </View>
  );
}

interface SpacePickerSheetProps extends SpaceOptionsProps {
  visible: boolean;
  onDismiss: () => void;
}

export function SpacePickerSheet({ visible, onDismiss, ...optionsProps }: SpacePickerSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet visible={visible} title={t('feedback.compose.chooseSpace')} onDismiss={onDismiss}>
      <SpaceOptions {...optionsProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { flexShrink: 1, gap: spacing.xs },
  search: { paddingHorizontal: spacing.screen },
  row: { paddingHorizontal: spacing.screen + 2, paddingVertical: spacing.sm },
  empty: { padding: spacing.xl },
});

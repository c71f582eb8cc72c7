import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { groupByFloor } from '~common/format/floors';
import { joinDetails } from '~common/format/joinDetails';
import { sizes, spacing } from '~common/theme/tokens';
import { selectFilteredSpaces, type SpaceLabel } from '~features/Monitoring/spaceSelectors';
import { NoMatchingSpaces } from '~ui/components/spaces/NoMatchingSpaces';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { BottomSheet } from '~ui/presentation/BottomSheet';
import { GroupedList } from '~ui/presentation/GroupedList';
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
  const sections = useMemo(
    () =>
      groupByFloor(spaces).map(({ floor, items }) => ({ key: floor, label: floor, data: items })),
    [spaces]
  );

  return (
    <View style={[styles.options, { height }]}>
      <View style={styles.search}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('monitoring.spaces.search')}
        />
      </View>
      <GroupedList<SpaceLabel>
        role="radiogroup"
        sections={sections}
        extraData={selectedId}
        renderRow={({ id, name, floor }) => (
          <ListRow
            role="radio"
            aria-label={joinDetails(name, floor)}
            aria-checked={id === selectedId}
            title={name}
            titleColor={id === selectedId ? 'primary' : 'text'}
            trailing={id === selectedId && <Icon name="check" size={22} color="primary" />}
            onPress={() => {
              Keyboard.dismiss();
              onSelect(id);
            }}
            style={styles.row}
          />
        )}
        ListEmptyComponent={<NoMatchingSpaces filter={{ query }} onReset={() => setQuery('')} />}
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
  row: { minHeight: sizes.button },
});

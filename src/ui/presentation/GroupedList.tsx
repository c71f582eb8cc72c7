import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View, type SectionListProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '~common/theme/tokens';
import { scrollContentProps } from '~ui/layouts/scrollContentProps';

import { Card } from './Card';
import { SectionLabel } from './SectionLabel';

interface Group {
  key: string;
  label?: string;
}

type ListProps<Item> = SectionListProps<Item, Group>;

interface GroupedListProps<Item> extends Omit<ListProps<Item>, 'renderItem'> {
  renderRow: (item: Item) => ReactElement;
}

const renderSectionHeader = ({ section }: { section: Group }) => (
  <View style={[styles.header, section.label !== undefined && styles.labelledHeader]}>
    {section.label !== undefined && <SectionLabel>{section.label}</SectionLabel>}
  </View>
);

/** Looks like a column of `RowGroup`s, and mounts only the rows near the viewport. */
export function GroupedList<Item>({ renderRow, ...listProps }: GroupedListProps<Item>) {
  const renderItem: ListProps<Item>['renderItem'] = ({ item, index, section }) => (
    <Card
      padded={false}
      style={[index > 0 && styles.openTop, index < section.data.length - 1 && styles.openBottom]}
    >
      {index > 0 && <Divider style={styles.divider} />}
      {renderRow(item)}
    </Card>
  );

  return (
    <SectionList
      {...scrollContentProps}
      contentContainerStyle={[scrollContentProps.contentContainerStyle, styles.content]}
      keyboardDismissMode="on-drag"
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      windowSize={7}
      renderSectionHeader={renderSectionHeader}
      renderItem={renderItem}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { paddingTop: spacing.gap },
  labelledHeader: { paddingBottom: spacing.sm },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, marginHorizontal: spacing.card },
});

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { TabScreenProps } from '~common/navigation/screenProps';
import { spacing } from '~common/theme/tokens';
import {
  selectFilteredUnits,
  selectListedUnits,
  type UnitFilter,
} from '~features/Commands/unitListSelectors';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { NextScheduleCard } from '~ui/components/automation/NextScheduleCard';
import { BulkPowerActions } from '~ui/components/control/BulkPowerActions';
import { OfflineNotice } from '~ui/components/control/OfflineNotice';
import { RunningCount } from '~ui/components/control/RunningCount';
import { SelectAllRow } from '~ui/components/control/SelectAllRow';
import { SelectionActions } from '~ui/components/control/SelectionActions';
import { UnitFilterBar } from '~ui/components/control/UnitFilterBar';
import { UnitList } from '~ui/components/control/UnitList';
import { UnitListEmptyState } from '~ui/components/control/UnitListEmptyState';
import { PresetRow } from '~ui/components/presets/PresetRow';
import { ResultSheet } from '~ui/components/results/ResultSheet';
import { HubOfflineNotice } from '~ui/components/site/HubOfflineNotice';
import { SiteEmptyState } from '~ui/components/site/SiteEmptyState';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useSelection } from '~ui/hooks/useSelection';
import { TabScreen } from '~ui/layouts/TabScreen';
import { Button } from '~ui/presentation/Button';

export function ControlScreen({ navigation, route }: TabScreenProps<'Control'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isSelecting, setIsSelecting] = useState(false);
  const selection = useSelection();
  const { selectedIds, clearSelection } = selection;
  const filter = { query, isRunningOnly: route.params?.filter === 'running' };
  const isOffline = useAppSelector(selectIsOffline);
  const allUnits = useAppSelector(selectListedUnits);
  const units = useAppSelector(state => selectFilteredUnits(state, filter), shallowEqual);
  const selectedUnitIds = allUnits.map(unit => unit.id).filter(id => selectedIds.has(id));
  const hasQuery = query.trim() !== '';

  const endSelection = useCallback(() => {
    setIsSelecting(false);
    clearSelection();
  }, [clearSelection]);
  // Selection mode takes Android's back button, so it ends when another tab opens.
  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  function setFilter(nextFilter: UnitFilter) {
    setQuery(nextFilter.query);
    if (nextFilter.isRunningOnly === filter.isRunningOnly) return;
    navigation.setParams({ filter: nextFilter.isRunningOnly ? 'running' : undefined });
  }

  if (allUnits.length === 0) {
    return (
      <TabScreen title={t('control.title')}>
        <UnitList
          units={units}
          selection={selection}
          isSelecting={false}
          emptyState={
            <SiteEmptyState
              icon="air-conditioner"
              title={t('control.empty.noUnits.title')}
              message={t('control.empty.noUnits.message')}
            />
          }
        />
      </TabScreen>
    );
  }

  const header = (
    <View style={styles.header}>
      <OfflineNotice />
      <HubOfflineNotice />
      {/* Above search results, whole-site actions would seem to apply to those results. */}
      {!isSelecting && !hasQuery && (
        <View style={styles.siteActions}>
          <BulkPowerActions />
          <PresetRow />
          <NextScheduleCard />
        </View>
      )}
      <UnitFilterBar filter={filter} onChange={setFilter} />
      {isSelecting && <SelectAllRow unitIds={units.map(unit => unit.id)} selection={selection} />}
    </View>
  );

  return (
    <TabScreen
      title={t('control.title')}
      subtitle={
        isSelecting ? (
          t('control.selection.count', {
            count: selectedUnitIds.length,
            totalCount: allUnits.length,
          })
        ) : (
          <RunningCount />
        )
      }
      trailing={
        <Button
          compact
          variant="tonal"
          icon={isSelecting ? 'close' : 'checkbox-multiple-outline'}
          label={t(isSelecting ? 'common.actions.cancel' : 'control.selection.start')}
          disabled={isOffline && !isSelecting}
          onPress={isSelecting ? endSelection : () => setIsSelecting(true)}
        />
      }
      footer={isSelecting && <SelectionActions unitIds={selectedUnitIds} onEnd={endSelection} />}
    >
      <UnitList
        units={units}
        selection={selection}
        isSelecting={isSelecting}
        header={header}
        emptyState={
          <UnitListEmptyState
            reason={hasQuery ? 'noMatches' : 'noneRunning'}
            onShowAll={() => setFilter({ query: '', isRunningOnly: false })}
          />
        }
      />
      <ResultSheet />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
  siteActions: { gap: spacing.gap, marginBottom: spacing.xs },
});

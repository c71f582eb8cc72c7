import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { useDispatch } from 'react-redux';

import { spacing } from '~common/theme/tokens';
import {
  selectBulkRequest,
  selectBulkResults,
  selectIsResultSheetOpen,
  selectRetryableUnitIds,
} from '~features/Commands/commandSelectors';
import { formatOutcomeCounts, getBulkAction } from '~features/Commands/outcomeText';
import { countOutcomes } from '~features/Commands/outcomes';
import { commandRequested, resultSheetClosed } from '~features/Commands/requestsSlice';
import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Row } from '~ui/layouts/Row';
import { BottomSheet } from '~ui/presentation/BottomSheet';
import { Button } from '~ui/presentation/Button';

import { ResultBar } from './ResultBar';
import { ResultRow } from './ResultRow';

const MAX_LIST_HEIGHT = 330;

const RowDivider = () => <Divider style={styles.divider} />;

/** The live results of the newest bulk request. */
export function ResultSheet() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOpen = useAppSelector(selectIsResultSheetOpen);
  const isOffline = useAppSelector(selectIsOffline);
  const request = useAppSelector(selectBulkRequest);
  const results = useAppSelector(selectBulkResults);
  const retryableIds = useAppSelector(selectRetryableUnitIds);
  if (!request) return null;

  const { change, outcomes } = request;
  const action = getBulkAction(change);
  const counts = countOutcomes(outcomes);
  const totalCount = Object.keys(outcomes).length;
  const isPending = counts.pending > 0;
  const canRetry = !isPending && retryableIds.length > 0;
  const confirmedLabel = t(action === 'preset' ? 'control.outcomes.ok' : `common.power.${action}`);

  const closeSheet = () => dispatch(resultSheetClosed());
  const retryFailed = () =>
    dispatch(
      commandRequested({ unitIds: retryableIds, change, isBulk: true, previousOutcomes: outcomes })
    );

  return (
    <BottomSheet
      visible={isOpen}
      title={
        isPending
          ? t(`control.results.pending.${action}`, { preset: change.preset?.name })
          : formatOutcomeCounts(t, change, counts)
      }
      subtitle={
        isPending
          ? t('control.results.progress', { doneCount: totalCount - counts.pending, totalCount })
          : t('control.unitCount', { count: totalCount })
      }
      onDismiss={closeSheet}
      footer={
        <Row wrap>
          <Button
            variant={canRetry || isPending ? 'tonal' : 'primary'}
            label={t('common.actions.done')}
            onPress={closeSheet}
            style={styles.button}
          />
          {canRetry && (
            <Button
              icon="refresh"
              label={t('control.results.retryFailed')}
              disabled={isOffline}
              onPress={retryFailed}
              style={styles.button}
            />
          )}
        </Row>
      }
    >
      <ResultBar counts={counts} />
      <FlatList
        role="list"
        data={results}
        keyExtractor={({ unit }) => unit.id}
        renderItem={({ item: { unit, outcome } }) => (
          <ResultRow unit={unit} outcome={outcome} confirmedLabel={confirmedLabel} />
        )}
        ItemSeparatorComponent={RowDivider}
        windowSize={9}
        style={styles.list}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: MAX_LIST_HEIGHT },
  divider: { height: 1, marginHorizontal: spacing.screen },
  button: { flexGrow: 1 },
});

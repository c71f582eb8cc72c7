import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '~common/theme/tokens';
import type { UnitFilter } from '~features/Commands/unitListSelectors';
import { Row } from '~ui/layouts/Row';
import { Chip } from '~ui/presentation/Chip';
import { SearchField } from '~ui/presentation/SearchField';

interface UnitFilterBarProps {
  filter: UnitFilter;
  onChange: (filter: UnitFilter) => void;
}

export function UnitFilterBar({ filter, onChange }: UnitFilterBarProps) {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.sm}>
      <View style={styles.search}>
        <SearchField
          value={filter.query}
          onChangeText={query => onChange({ ...filter, query })}
          placeholder={t('control.search')}
        />
      </View>
      <Chip
        role="checkbox"
        label={t('control.runningFilter')}
        selected={filter.isRunningOnly}
        onPress={() => onChange({ ...filter, isRunningOnly: !filter.isRunningOnly })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });

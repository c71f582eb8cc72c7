import { useTranslation } from 'react-i18next';

import type { Selection } from '~ui/hooks/useSelection';
import { Card } from '~ui/presentation/Card';
import { CheckboxRow } from '~ui/presentation/CheckboxRow';

export function SelectAllRow({ unitIds, selection }: { unitIds: string[]; selection: Selection }) {
  const { t } = useTranslation();
  if (unitIds.length === 0) return null;

  return (
    <Card padded={false}>
      <CheckboxRow
        title={t('control.selection.all')}
        subtitle={t('control.unitCount', { count: unitIds.length })}
        checked={selection.getCheckState(unitIds)}
        onPress={() => selection.toggleIds(unitIds)}
      />
    </Card>
  );
}

import { useBackButton } from '~ui/hooks/useBackButton';

import { BulkPowerActions } from './BulkPowerActions';

/** Mounted only in selection mode, which Android's back button ends. */
export function SelectionActions({ unitIds, onEnd }: { unitIds: string[]; onEnd: () => void }) {
  useBackButton(onEnd);
  return <BulkPowerActions selectedUnitIds={unitIds} onSend={onEnd} />;
}

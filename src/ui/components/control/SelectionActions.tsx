import { useDispatch } from 'react-redux';

import { commandRequested } from '~features/Commands/requestsSlice';
import { useBackButton } from '~ui/hooks/useBackButton';

import { PowerButtons } from './PowerButtons';

export function SelectionActions({ unitIds, onEnd }: { unitIds: string[]; onEnd: () => void }) {
  const dispatch = useDispatch();
  useBackButton(onEnd);

  function sendPower(power: boolean) {
    dispatch(commandRequested({ unitIds, change: { settings: { power } }, isBulk: true }));
    onEnd();
  }

  return <PowerButtons selectedCount={unitIds.length} onPress={sendPower} />;
}

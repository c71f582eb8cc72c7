import { joinDetails } from '~common/format/joinDetails';
import type { ScreenProps } from '~common/navigation/screenProps';
import { selectUnitStatus } from '~features/Commands/commandSelectors';
import { selectSpaceById } from '~features/Site/siteSelectors';
import { OfflineNotice } from '~ui/components/control/OfflineNotice';
import { PowerSwitch } from '~ui/components/control/PowerSwitch';
import { ChangeLog } from '~ui/components/unit/ChangeLog';
import { ProblemNotice } from '~ui/components/unit/ProblemNotice';
import { UnavailableNotice } from '~ui/components/unit/UnavailableNotice';
import { UnitDial } from '~ui/components/unit/UnitDial';
import { UnitSettingControls } from '~ui/components/unit/UnitSettingControls';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { DetailScreen } from '~ui/layouts/DetailScreen';
import { ScrollContent } from '~ui/layouts/ScrollContent';
import { RemovedRecordScreen } from '~ui/screens/RemovedRecordScreen';

export function UnitDetailScreen({ navigation, route }: ScreenProps<'UnitDetail'>) {
  const { unitId } = route.params;
  const status = useAppSelector(state => selectUnitStatus(state, unitId));
  const location = useAppSelector(state => {
    const space = status && selectSpaceById(state, status.unit.spaceId);
    return joinDetails(space?.floor, space?.name);
  });
  if (!status) return <RemovedRecordScreen recordType="unit" onBack={navigation.goBack} />;

  return (
    <DetailScreen
      title={status.unit.name}
      subtitle={location}
      onBack={navigation.goBack}
      trailing={<PowerSwitch status={status} />}
    >
      <ScrollContent>
        <OfflineNotice />
        <UnavailableNotice unit={status.unit} />
        <UnitDial status={status} />
        <ProblemNotice status={status} />
        <UnitSettingControls status={status} />
        <ChangeLog unitId={unitId} />
      </ScrollContent>
    </DetailScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectIsOffline } from '~features/Connectivity/connectivitySlice';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Row } from '~ui/layouts/Row';
import { Button } from '~ui/presentation/Button';

const ACTIONS = [
  { name: 'on', power: true, icon: 'power' },
  { name: 'off', power: false, icon: 'power-off' },
] as const;

interface PowerButtonsProps {
  /** Undefined when the buttons act on the whole site. */
  selectedCount?: number;
  onPress: (power: boolean) => void;
}

export function PowerButtons({ selectedCount, onPress }: PowerButtonsProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <Row align="stretch">
      {ACTIONS.map(({ name, power, icon }) => (
        <Button
          key={name}
          variant={selectedCount ? 'primary' : 'tonal'}
          icon={icon}
          label={
            selectedCount
              ? t(`control.bulk.${name}.selectionAction`, { count: selectedCount })
              : t(`control.bulk.${name}.action`)
          }
          disabled={isOffline || selectedCount === 0}
          onPress={() => onPress(power)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });

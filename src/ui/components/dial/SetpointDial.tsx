import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Mode } from '~common/api/types';
import { formatSetpoint } from '~common/format/numbers';
import type { Tone } from '~common/theme/palettes';
import { spacing } from '~common/theme/tokens';
import { getDialPoint } from '~features/Commands/dialGeometry';
import {
  getAdjacentSetpoint,
  MAX_SETPOINT_C,
  MIN_SETPOINT_C,
  roundSetpoint,
} from '~features/Commands/setpoints';
import { useServices } from '~ui/hooks/useServices';
import { Row } from '~ui/layouts/Row';
import { ADJUSTABLE_ACTIONS } from '~ui/presentation/adjustableActions';

import { DialReadout, formatRoomText } from './DialReadout';
import { DialRing, getRingRadius } from './DialRing';
import { STEP_BUTTON_SIZE, StepButton } from './StepButton';
import { HANDLE_TARGET_SIZE, useDialGestures } from './useDialGestures';
import { useTweenedValue } from './useTweenedValue';

const MAX_SIZE = 304;
const ACTIVE_ENDS_C: Record<Mode, number | null> = {
  cool: MAX_SETPOINT_C,
  dry: MAX_SETPOINT_C,
  heat: MIN_SETPOINT_C,
  auto: null,
  fan: null,
};

interface SetpointDialProps {
  setpointC: number;
  stepC: number;
  roomC: number | null;
  mode: Mode;
  tone: Tone;
  caption: string;
  badge?: ReactNode;
  disabled: boolean;
  /** `isFinal` is true at the end of a drag, and false for a step that more may follow. */
  onChange: (setpointC: number, isFinal: boolean) => void;
}

export function SetpointDial(props: SetpointDialProps) {
  const { setpointC, stepC, roomC, mode, tone, caption, badge, onChange } = props;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const size = Math.min(useWindowDimensions().width - 2 * spacing.screen, MAX_SIZE);
  const hasSetpoint = mode !== 'fan';
  const disabled = props.disabled || !hasSetpoint;

  function selectSetpoint(nextC: number) {
    if (disabled || nextC === setpointC) return;
    haptics.play('selection');
    onChange(nextC, false);
  }

  const stepSetpoint = (direction: 1 | -1) =>
    selectSetpoint(getAdjacentSetpoint(setpointC, stepC, direction));

  const { dragGesture, tapGesture, draggedC } = useDialGestures({
    size,
    setpointC,
    stepC,
    disabled,
    onDragStep: () => haptics.play('selection'),
    onDragEnd: nextC => onChange(nextC, true),
    onTap: selectSetpoint,
  });
  const isDragging = draggedC !== undefined;
  const shownC = isDragging ? roundSetpoint(draggedC, stepC) : setpointC;
  const handleC = useTweenedValue(draggedC ?? setpointC, isDragging);
  const { x, y } = getDialPoint(handleC, getRingRadius(size));
  const valueText = hasSetpoint ? formatSetpoint(shownC) : t('control.dial.noSetpoint');

  return (
    <View style={styles.dial}>
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          accessibilityRole="adjustable"
          aria-label={t('control.dial.label')}
          aria-valuetext={valueText}
          aria-disabled={disabled}
          accessibilityHint={formatRoomText(t, roomC)}
          accessibilityActions={ADJUSTABLE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            stepSetpoint(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={styles.face}
        >
          <DialRing
            size={size}
            handleC={hasSetpoint ? handleC : null}
            roomC={roomC}
            activeEndC={ACTIVE_ENDS_C[mode]}
            tone={tone}
            isDragging={isDragging}
            disabled={disabled}
          />
          <DialReadout
            caption={caption}
            tone={tone}
            setpointC={hasSetpoint ? shownC : null}
            roomC={roomC}
            badge={!isDragging && badge}
          />
          <GestureDetector gesture={dragGesture}>
            <View
              collapsable={false}
              style={[styles.handle, { transform: [{ translateX: x }, { translateY: y }] }]}
            />
          </GestureDetector>
        </View>
      </GestureDetector>
      <Row gap={spacing.lg} style={styles.buttons}>
        <StepButton
          direction={-1}
          tone={tone}
          disabled={disabled || setpointC <= MIN_SETPOINT_C}
          onPress={() => stepSetpoint(-1)}
        />
        <StepButton
          direction={1}
          tone={tone}
          disabled={disabled || setpointC >= MAX_SETPOINT_C}
          onPress={() => stepSetpoint(1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', marginVertical: spacing.xs },
  face: { alignItems: 'center', justifyContent: 'center' },
  handle: { position: 'absolute', width: HANDLE_TARGET_SIZE, height: HANDLE_TARGET_SIZE },
  buttons: { marginTop: spacing.xs - STEP_BUTTON_SIZE },
});

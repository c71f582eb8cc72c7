import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Suggestion } from '~common/api/types';
import { formatSetpoint } from '~common/format/numbers';
import { spacing } from '~common/theme/tokens';
import { Row } from '~ui/layouts/Row';
import { MODE_APPEARANCES } from '~ui/presentation/appearances';
import { AppText } from '~ui/presentation/AppText';
import { Icon } from '~ui/presentation/Icon';
import { Pill } from '~ui/presentation/Pill';
import { Temperature } from '~ui/presentation/Temperature';

/** Leads with the setpoint, or else the fan speed, and lists the other changes as pills. */
export function SuggestedChange({ current, proposed }: Pick<Suggestion, 'current' | 'proposed'>) {
  const { t } = useTranslation();
  const isSetpointChange = current.setpointC !== proposed.setpointC;
  const isFanChange = current.fan !== proposed.fan;

  const [from, to] = [current, proposed].map(({ setpointC, fan }) =>
    isSetpointChange ? formatSetpoint(setpointC) : t(`common.fanSummaries.${fan}`)
  );

  return (
    <Row gap={spacing.sm} justify="space-between" wrap>
      {(isSetpointChange || isFanChange) && (
        <View accessible role="img" aria-label={t('feedback.suggestion.change', { from, to })}>
          <Row aria-hidden gap={spacing.md} wrap>
            {isSetpointChange ? (
              <Temperature valueC={current.setpointC} color="muted" />
            ) : (
              <AppText variant="smallValue" color="muted">
                {from}
              </AppText>
            )}
            <Icon name="arrow-right" color="muted" />
            {isSetpointChange ? (
              <Temperature valueC={proposed.setpointC} />
            ) : (
              <AppText variant="smallValue">{to}</AppText>
            )}
          </Row>
        </View>
      )}
      <Row gap={6} wrap>
        {!current.power && proposed.power && (
          <Pill icon="power" tone="good" label={t('feedback.suggestion.turnOn')} />
        )}
        {current.mode !== proposed.mode && (
          <Pill {...MODE_APPEARANCES[proposed.mode]} label={t(`common.modes.${proposed.mode}`)} />
        )}
        {isSetpointChange && isFanChange && (
          <Pill icon="fan" tone="fan" label={t(`common.fanSummaries.${proposed.fan}`)} />
        )}
      </Row>
    </Row>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import type { Permission } from '~common/services/permissionsService';
import { spacing } from '~common/theme/tokens';
import { firstLaunchStepAnswered, PERMISSIONS } from '~features/Permissions/permissionsSlice';
import { PERMISSION_APPEARANCES } from '~ui/components/permissions/permissionAppearances';
import { StepIndicator } from '~ui/components/permissions/StepIndicator';
import { useAnnouncement } from '~ui/hooks/useAnnouncement';
import { Screen } from '~ui/layouts/Screen';
import { ScrollContent } from '~ui/layouts/ScrollContent';
import { AppText } from '~ui/presentation/AppText';
import { Button } from '~ui/presentation/Button';
import { Illustration } from '~ui/presentation/Illustration';

export function PermissionStepScreen({ permission }: { permission: Permission }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const title = t(`permissions.steps.${permission}.title`);
  useAnnouncement(title);

  const answerStep = (isAllowed: boolean) =>
    dispatch(firstLaunchStepAnswered({ permission, isAllowed }));

  const footer = (
    <>
      <Button label={t(`permissions.steps.${permission}.allow`)} onPress={() => answerStep(true)} />
      <Button variant="text" label={t('common.actions.skip')} onPress={() => answerStep(false)} />
    </>
  );

  return (
    <Screen footer={footer}>
      <ScrollContent>
        <View style={styles.content}>
          <Illustration {...PERMISSION_APPEARANCES[permission]} size={200} />
          <View style={styles.text}>
            <AppText role="heading" variant="title" centered>
              {title}
            </AppText>
            <AppText color="muted" centered>
              {t(`permissions.steps.${permission}.message`)}
            </AppText>
          </View>
          <StepIndicator
            stepIndex={PERMISSIONS.indexOf(permission)}
            stepCount={PERMISSIONS.length}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
  },
  // Fits the longest message, so that the illustration stays still from step to step.
  text: { gap: spacing.sm, minHeight: 106, marginTop: spacing.sm },
});

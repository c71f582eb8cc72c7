import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import type { Permission } from '~common/services/permissionsService';
import type { AttachmentProblem } from '~features/Feedback/composerSlice';
import {
  selectPermissionStatus,
  systemSettingsRequested,
} from '~features/Permissions/permissionsSlice';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import type { IconName } from '~ui/presentation/Icon';
import { Notice } from '~ui/presentation/Notice';

const PROBLEM_DETAILS: Record<AttachmentProblem, { icon: IconName; permission?: Permission }> = {
  cameraDenied: { icon: 'camera-off-outline', permission: 'camera' },
  mediaDenied: { icon: 'image-off-outline', permission: 'media' },
  tooLarge: { icon: 'file-alert-outline' },
  unreadable: { icon: 'file-alert-outline' },
};

export function AttachmentProblemNotice({ problem }: { problem: AttachmentProblem }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { icon, permission } = PROBLEM_DETAILS[problem];
  const isGrantedNow = useAppSelector(
    state => permission && selectPermissionStatus(state, permission) === 'granted'
  );
  if (isGrantedNow) return null;

  return (
    <Notice
      icon={icon}
      tone="fair"
      title={t(`feedback.attachment.problems.${problem}.title`)}
      message={t(`feedback.attachment.problems.${problem}.message`)}
      action={
        permission && {
          label: t('common.actions.openSettings'),
          onPress: () => dispatch(systemSettingsRequested()),
        }
      }
    />
  );
}

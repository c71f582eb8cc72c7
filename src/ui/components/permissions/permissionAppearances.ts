import type { Permission } from '~common/services/permissionsService';
import type { Appearance } from '~ui/presentation/appearances';

export const PERMISSION_APPEARANCES: Record<Permission, Appearance> = {
  camera: { icon: 'camera-outline', tone: 'primary' },
  media: { icon: 'image-multiple-outline', tone: 'primary' },
  notifications: { icon: 'bell-ring-outline', tone: 'primary' },
};

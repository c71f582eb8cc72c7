import automation from './ko/automation.json';
import common from './ko/common.json';
import control from './ko/control.json';
import feedback from './ko/feedback.json';
import monitoring from './ko/monitoring.json';
import notifications from './ko/notifications.json';
import permissions from './ko/permissions.json';
import session from './ko/session.json';
import settings from './ko/settings.json';
import shell from './ko/shell.json';

export const ko = {
  automation,
  common,
  control,
  feedback,
  monitoring,
  notifications,
  permissions,
  session,
  settings,
  shell,
};

import automation from './en/automation.json';
import common from './en/common.json';
import control from './en/control.json';
import feedback from './en/feedback.json';
import monitoring from './en/monitoring.json';
import notifications from './en/notifications.json';
import permissions from './en/permissions.json';
import session from './en/session.json';
import settings from './en/settings.json';
import shell from './en/shell.json';

export const en = {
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

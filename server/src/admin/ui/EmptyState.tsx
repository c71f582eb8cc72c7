import type { ComponentChildren } from 'preact';

import { Icon, type IconName } from './Icon.js';

interface EmptyStateProps {
  icon: IconName;
  text: string;
  /** The next action. */
  children?: ComponentChildren;
}

export function EmptyState({ icon, text, children }: EmptyStateProps) {
  return (
    <div class="empty-state">
      <span class="empty-state-icon">
        <Icon name={icon} />
      </span>
      <p>{text}</p>
      {children && <div class="actions">{children}</div>}
    </div>
  );
}

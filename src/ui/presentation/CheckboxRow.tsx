import type { ComponentProps } from 'react';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

export type CheckState = boolean | 'mixed';

interface CheckboxRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing' | 'control'> {
  checked: CheckState;
}

function getIconName(checked: CheckState): IconName {
  if (checked === 'mixed') return 'minus-circle';
  return checked ? 'check-circle' : 'circle-outline';
}

export function CheckboxRow({ checked, ...rowProps }: CheckboxRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={checked}
      trailing={
        <Icon name={getIconName(checked)} size={26} color={checked ? 'primary' : 'muted'} />
      }
    />
  );
}

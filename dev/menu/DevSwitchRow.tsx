import { ListRow } from '~ui/presentation/ListRow';
import { Switch } from '~ui/presentation/Switch';

import { type DevSetting, useDevSetting } from '../devSettings';

export function DevSwitchRow({ title, setting }: { title: string; setting: DevSetting<boolean> }) {
  const value = useDevSetting(setting);
  return (
    <ListRow
      title={title}
      control={<Switch label={title} value={value} onValueChange={setting.set} />}
    />
  );
}

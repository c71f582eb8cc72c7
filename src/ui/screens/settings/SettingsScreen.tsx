import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '~ui/components/settings/AccountSettings';
import { DeviceSettings } from '~ui/components/settings/DeviceSettings';
import { LanguageSettings } from '~ui/components/settings/LanguageSettings';
import { SignOutSettings } from '~ui/components/settings/SignOutSettings';
import { ValueRow } from '~ui/components/settings/ValueRow';
import { ScrollContent } from '~ui/layouts/ScrollContent';
import { TabScreen } from '~ui/layouts/TabScreen';
import { RowGroup } from '~ui/presentation/RowGroup';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('settings.title')}>
      <ScrollContent>
        <AccountSettings />
        <LanguageSettings />
        <DeviceSettings />
        <RowGroup label={t('settings.about')}>
          <ValueRow
            icon="information-outline"
            title={t('settings.version')}
            value={Constants.expoConfig?.version}
          />
        </RowGroup>
        <SignOutSettings />
      </ScrollContent>
    </TabScreen>
  );
}

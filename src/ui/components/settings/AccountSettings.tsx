import { useTranslation } from 'react-i18next';

import { joinDetails } from '~common/format/joinDetails';
import { selectMe, selectSpaceById } from '~features/Site/siteSelectors';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { IconCircle } from '~ui/presentation/IconCircle';
import { ListRow } from '~ui/presentation/ListRow';
import { RowGroup } from '~ui/presentation/RowGroup';

import { ValueRow } from './ValueRow';

export function AccountSettings() {
  const { t } = useTranslation();
  const me = useAppSelector(selectMe);
  const homeSpace = useAppSelector(state =>
    me?.homeSpaceId ? selectSpaceById(state, me.homeSpaceId) : undefined
  );
  if (!me) return null;

  return (
    <RowGroup>
      <ListRow
        accessible
        leading={<IconCircle icon="account" tone="primary" />}
        title={me.displayName}
        subtitle={me.email}
      />
      <ValueRow
        icon="badge-account-outline"
        title={t('settings.role')}
        value={t(`settings.roles.${me.role}`)}
      />
      <ValueRow icon="office-building-outline" title={t('settings.site')} value={me.site.name} />
      {homeSpace && (
        <ValueRow
          icon="desk"
          title={t('settings.homeSpace')}
          value={joinDetails(homeSpace.floor, homeSpace.name)}
        />
      )}
    </RowGroup>
  );
}

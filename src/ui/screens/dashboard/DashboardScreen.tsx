import { selectSite } from '~features/Site/siteSelectors';
import { DashboardCards } from '~ui/components/dashboard/DashboardCards';
import { SiteStatusLine } from '~ui/components/dashboard/SiteStatusLine';
import { WeatherChip } from '~ui/components/site/WeatherChip';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { useSiteRefreshControl } from '~ui/hooks/useSiteRefreshControl';
import { ScrollContent } from '~ui/layouts/ScrollContent';
import { TabScreen } from '~ui/layouts/TabScreen';

export function DashboardScreen() {
  const siteName = useAppSelector(state => selectSite(state)?.name ?? '');
  const refreshControl = useSiteRefreshControl();

  return (
    <TabScreen title={siteName} subtitle={<SiteStatusLine />} trailing={<WeatherChip />}>
      <ScrollContent refreshControl={refreshControl}>
        <DashboardCards />
      </ScrollContent>
    </TabScreen>
  );
}

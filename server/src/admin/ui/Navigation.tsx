import { ALL_ACCOUNTS_PATH, SIGN_OUT_PATH, SITES_PATH } from '../paths.js';
import { Brand } from './Brand.js';
import { CsrfInput } from './Form.js';
import { Icon, type IconName } from './Icon.js';
import { LanguageLink } from './LanguageLink.js';
import { usePage, useSitePath, useTranslate } from './pageContext.js';
import { translateUi } from './translations.js';

const SITE_LINK_GROUPS = [
  [
    { subpath: 'overview', label: 'overview', icon: 'overview' },
    { subpath: 'spaces', label: 'spaces', icon: 'space' },
    { subpath: 'accounts', label: 'accounts', icon: 'account' },
  ],
  [
    { subpath: 'hubs', label: 'hubs', icon: 'hub' },
    { subpath: 'sensors', label: 'sensors', icon: 'sensor' },
    { subpath: 'controllers', label: 'controllers', icon: 'controller' },
    { subpath: 'units', label: 'units', icon: 'unit' },
  ],
  [
    { subpath: 'presets', label: 'presets', icon: 'preset' },
    { subpath: 'schedules', label: 'schedules', icon: 'schedule' },
    { subpath: 'auto-mode', label: 'autoMode', icon: 'autoMode' },
  ],
  [
    { subpath: 'commands', label: 'commands', icon: 'log' },
    { subpath: 'export', label: 'export', icon: 'download' },
  ],
] as const;

function NavigationLink({ href, icon, label }: { href: string; icon: IconName; label: string }) {
  const isCurrent = usePage().path.startsWith(href);
  return (
    <a class="nav-link" href={href} aria-current={isCurrent ? 'page' : undefined}>
      <Icon name={icon} />
      {label}
    </a>
  );
}

function SiteLinks({ siteName }: { siteName: string }) {
  const t = useTranslate(translateUi);
  const getPath = useSitePath();
  return (
    <>
      <a class="site-switch" href={SITES_PATH}>
        <strong>{siteName}</strong>
        <small>{t('switchSite')}</small>
      </a>
      {SITE_LINK_GROUPS.map(links => (
        <div class="nav-group">
          {links.map(({ subpath, icon, label }) => (
            <NavigationLink href={getPath(subpath)} icon={icon} label={t(label)} />
          ))}
        </div>
      ))}
    </>
  );
}

/** A sidebar on wide screens, and a popover that the menu button opens on narrow ones. */
export function Navigation() {
  const { site, administrator } = usePage();
  const t = useTranslate(translateUi);
  return (
    <nav id="navigation" class="sidebar" popover="auto" aria-label={t('menu')}>
      <Brand />
      {site ? (
        <SiteLinks siteName={site.name} />
      ) : (
        <div class="nav-group">
          <NavigationLink href={SITES_PATH} icon="site" label={t('sites')} />
          <NavigationLink href={ALL_ACCOUNTS_PATH} icon="account" label={t('allAccounts')} />
        </div>
      )}
      <form class="nav-group nav-footer" method="post" action={SIGN_OUT_PATH}>
        <CsrfInput />
        <small>{administrator?.email}</small>
        <LanguageLink />
        <button class="nav-link">
          <Icon name="signOut" />
          {t('signOut')}
        </button>
      </form>
    </nav>
  );
}

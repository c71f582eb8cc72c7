import type { ComponentChildren } from 'preact';

import { NOTICES } from '../http/sendPage.js';
import { Banner } from './Banner.js';
import { Brand } from './Brand.js';
import { Document } from './Document.js';
import { Icon } from './Icon.js';
import { Navigation } from './Navigation.js';
import { usePage, useTranslate } from './pageContext.js';
import { translateUi } from './translations.js';

interface LayoutProps {
  title: string;
  description?: ComponentChildren;
  /** The link above the title. */
  parent?: { href: string; label: string };
  actions?: ComponentChildren;
  /** Limits the width, for a page that is one form. */
  isNarrow?: boolean;
  children: ComponentChildren;
}

function Notice() {
  const { query } = usePage();
  const t = useTranslate(translateUi);
  const notice = NOTICES.find(name => name === query.get('notice'));
  const count = Number(query.get('count')) || 0;
  return notice ? <Banner tone="good">{t(`notice.${notice}`, { count })}</Banner> : null;
}

/** The frame of every page that needs a signed-in administrator. */
export function Layout({ title, description, parent, actions, isNarrow, children }: LayoutProps) {
  const t = useTranslate(translateUi);
  return (
    <Document title={title}>
      <a class="button primary skip-link" href="#content">
        {t('skipToContent')}
      </a>
      <header class="top-bar">
        <Brand />
        <button class="button" popovertarget="navigation">
          <Icon name="menu" />
          {t('menu')}
        </button>
      </header>
      <Navigation />
      <main id="content" class={isNarrow ? 'page narrow' : 'page'}>
        <header class="page-header">
          <div>
            {parent && (
              <a class="back-link" href={parent.href}>
                <Icon name="back" />
                {parent.label}
              </a>
            )}
            <h1>{title}</h1>
            {description && <p class="muted">{description}</p>}
          </div>
          {actions && <div class="actions">{actions}</div>}
        </header>
        <Notice />
        {children}
      </main>
    </Document>
  );
}

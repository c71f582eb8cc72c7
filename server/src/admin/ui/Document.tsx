import type { ComponentChildren } from 'preact';

import { ASSETS_PATH } from '../paths.js';
import { usePage, useTranslate } from './pageContext.js';
import { translateUi } from './translations.js';

const STYLESHEETS = ['roboto/index', 'theme', 'layout', 'content', 'tables', 'forms'];

export function Document({ title, children }: { title: string; children: ComponentChildren }) {
  const { locale, site } = usePage();
  const t = useTranslate(translateUi);
  return (
    <html lang={locale}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{[...new Set([title, site?.name ?? title, t('appName')])].join(' · ')}</title>
        <link rel="icon" href={`${ASSETS_PATH}/icon.svg`} />
        {STYLESHEETS.map(name => (
          <link rel="stylesheet" href={`${ASSETS_PATH}/${name}.css`} />
        ))}
        <script type="module" src={`${ASSETS_PATH}/copy.js`} />
      </head>
      <body>{children}</body>
    </html>
  );
}

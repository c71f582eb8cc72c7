import type { ComponentChildren } from 'preact';

import { Brand } from './Brand.js';
import { Document } from './Document.js';
import { LanguageLink } from './LanguageLink.js';

interface CenteredLayoutProps {
  title: string;
  description: string;
  children?: ComponentChildren;
}

/** The frame of the sign-in and error pages. */
export function CenteredLayout({ title, description, children }: CenteredLayoutProps) {
  return (
    <Document title={title}>
      <main class="centered-page">
        <Brand />
        <section class="card">
          <header>
            <h1>{title}</h1>
            <p class="muted">{description}</p>
          </header>
          {children}
        </section>
        <LanguageLink />
      </main>
    </Document>
  );
}

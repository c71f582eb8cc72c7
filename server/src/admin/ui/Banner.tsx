import type { ComponentChildren } from 'preact';

import { Icon } from './Icon.js';

interface BannerProps {
  tone: 'good' | 'fair' | 'poor';
  children: ComponentChildren;
}

export function Banner({ tone, children }: BannerProps) {
  return (
    <div class={`banner ${tone}`} role={tone === 'poor' ? 'alert' : 'status'}>
      <Icon name={tone === 'good' ? 'check' : 'alert'} />
      <div>{children}</div>
    </div>
  );
}

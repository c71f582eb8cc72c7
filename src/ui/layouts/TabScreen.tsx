import type { ReactNode } from 'react';

import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface TabScreenProps {
  title: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ footer, children, ...headerProps }: TabScreenProps) {
  return (
    <Screen hasTabBar footer={footer}>
      <ScreenHeader {...headerProps} titleVariant="title" />
      {children}
    </Screen>
  );
}

import type { PropsWithChildren } from 'react';

export function FirstLaunchGate({ children }: PropsWithChildren) {
  return children;
}

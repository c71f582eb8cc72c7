import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';

import { CrashScreen } from '~ui/screens/session/CrashScreen';

import { AppearanceProvider } from './AppearanceProvider';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: () => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    // After an error during launch, the splash screen would cover the restart button.
    hideSplashScreen();
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <AppearanceProvider>
        <CrashScreen onRestart={() => this.setState({ hasError: false })} />
      </AppearanceProvider>
    );
  }
}

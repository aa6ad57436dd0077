import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

export function useSplashScreenDismissal(isContentRendered: boolean): void {
  useEffect(() => {
    if (isContentRendered) {
      hide();
    }
  }, [isContentRendered]);
}

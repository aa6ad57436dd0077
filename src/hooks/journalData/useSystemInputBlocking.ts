import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

/** Keeps the keyboard closed, and makes Android's back button leave the app, while `isEnabled`. */
export function useSystemInputBlocking(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    Keyboard.dismiss();
    // A screen that a voice action opens under the lock may focus a field.
    const keyboardSubscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => {
      keyboardSubscription.remove();
      backSubscription.remove();
    };
  }, [isEnabled]);
}

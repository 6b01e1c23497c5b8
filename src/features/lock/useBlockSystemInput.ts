import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

/** While mounted, keeps the keyboard and Android's back button from the concealed screen. */
export function useBlockSystemInput(): void {
  useEffect(() => {
    Keyboard.dismiss();
    // A deep link can open a screen that focuses a field.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

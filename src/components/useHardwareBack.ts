import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android Back calls `onBack` and does not leave the screen. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const navigation = useContext(NavigationContext);
  const handleBack = useEffectEvent(() => {
    // A screen stays mounted under the next one. A sheet belongs to no screen.
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}

import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back after a request. It does nothing if the member has left the screen meanwhile. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

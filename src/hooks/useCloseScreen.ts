import { useNavigation } from '@react-navigation/native';

/** For use after an `await`: once the user has left the screen, `goBack` would close another one. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}

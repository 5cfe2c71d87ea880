import { useNavigation } from '@react-navigation/native';

/** Goes back after a request, unless the user left while it was in flight. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}

import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that opens another item above this one, once on a double tap. */
export function usePushItem(): (itemId: string) => void {
  const navigation = useNavigation();
  return (itemId) => {
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('Item', { itemId }));
  };
}

import { StackActions, useNavigation } from '@react-navigation/native';

/**
 * Returns a function that replaces the calling screen with the editor of `draftId`. It returns false
 * when the screen is not focused, because `replace` acts on the top screen, which can be the editor
 * of an incoming share.
 */
export function useReplaceWithEditor(): (draftId: string) => boolean {
  const navigation = useNavigation();

  return (draftId) => {
    if (!navigation.isFocused()) return false;
    navigation.dispatch(StackActions.replace('Editor', { draftId }));
    return true;
  };
}

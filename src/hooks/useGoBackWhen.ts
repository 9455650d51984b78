import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes the screen after the render in which isDone becomes true, so that UnsavedChangesGuard is already off. */
export function useGoBackWhen(isDone: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isDone && isFocused) {
      navigation.goBack();
    }
  }, [isDone, isFocused, navigation]);
}

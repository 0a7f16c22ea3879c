import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { guardExits } from '../lib/platform/exits';

/** While there is unsaved work, every way out of the screen waits for `mayLeave`. */
export function useLeaveGuard(unsaved: boolean, mayLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void mayLeave().then((may) => may && navigation.dispatch(data.action));
  });
  useEffect(
    () => (unsaved ? guardExits(() => navigation.goBack()) : undefined),
    [unsaved, navigation],
  );
}

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { usePrompts, type Confirmation } from '../../context/PromptsContext';
import { guardExits } from '../../lib/platform/exits';
import { goBack } from './goBack';

/** While there is something to lose, asks before any way out of the screen. */
export function useDiscardGuard(atStake: boolean, question: Confirmation): void {
  const { confirm } = usePrompts();
  const navigation = useNavigation();
  usePreventRemove(atStake, ({ data }) => {
    void confirm({ ...question, destructive: true }).then(
      (sure) => sure && navigation.dispatch(data.action),
    );
  });
  useEffect(() => (atStake ? guardExits(goBack) : undefined), [atStake]);
}

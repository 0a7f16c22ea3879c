import type { ComponentProps, ReactNode } from 'react';
import { Text } from './Text';
import { useSpoken } from './useSpoken';

type Props = ComponentProps<typeof Text> & { children: string };

/** Text that a screen reader says as it changes: a count, a position or a field's error. */
export function LiveText(props: Props): ReactNode {
  useSpoken(props.children);
  return <Text aria-live={props.role === 'alert' ? 'assertive' : 'polite'} {...props} />;
}

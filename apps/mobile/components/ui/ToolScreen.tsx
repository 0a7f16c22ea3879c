import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Footer } from './Footer';
import { layout } from './layout';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { ToolHeader } from './ToolHeader';

type Props = ComponentProps<typeof ToolHeader> & {
  /** Pinned under the content: the screen's main action. */
  footer?: ReactNode;
  /** For an editor or a list: the content fills the screen, with no gutters and no scrolling. */
  fullBleed?: boolean;
  children: ReactNode;
};

export function ToolScreen({ footer, fullBleed, children, ...header }: Props): ReactNode {
  return (
    <Screen>
      <ToolHeader {...header} />
      {fullBleed ? (
        <>
          <View style={layout.fill}>{children}</View>
          {footer ? <Footer>{footer}</Footer> : null}
        </>
      ) : (
        <ScrollBody footer={footer}>{children}</ScrollBody>
      )}
    </Screen>
  );
}

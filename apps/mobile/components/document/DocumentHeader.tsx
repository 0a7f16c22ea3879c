import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { useOpenDocument } from '../../context/OpenDocumentContext';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useTask } from '../../hooks/useTask';
import { strings } from '../../lib/i18n';
import { Button } from '../ui/Button';
import { goBack } from '../ui/goBack';
import { HeaderBar } from '../ui/HeaderBar';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { index: number; onShare: () => void };

const words = strings.document;

export function DocumentHeader({ index, onShare }: Props): ReactNode {
  const { secondary } = usePalette();
  const { id, title, locked, pages } = useOpenDocument();
  const { rename } = useDocumentActions();
  const { run } = useTask();
  return (
    <HeaderBar>
      <IconButton icon="arrow-left" label={strings.common.back} onPress={goBack} />
      <View style={styles.titles}>
        <View style={styles.line}>
          <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Icon name="pencil-outline" size={15} colour={secondary} />
        </View>
        <View style={styles.line}>
          {locked && <Icon name="lock" size={11} colour={secondary} />}
          <LiveText variant="caption" tone="secondary">
            {words.position(index + 1, pages.length)}
          </LiveText>
        </View>
        <Touchable
          aria-label={strings.common.rename}
          onPress={() => run(() => rename({ id, title }))}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Button variant="compact" icon="share-variant" label={words.tools.share} onPress={onShare} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: 2,
    marginRight: 8,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
});

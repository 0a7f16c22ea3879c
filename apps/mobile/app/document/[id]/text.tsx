import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useOpenDocument } from '../../../context/OpenDocumentContext';
import { usePremium } from '../../../hooks/usePremium';
import { useRecognition } from '../../../hooks/useRecognition';
import { hasSavedText } from '../../../lib/features/recognition/plan';
import { strings } from '../../../lib/i18n';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { layout } from '../../../components/ui/layout';
import { ToolScreen } from '../../../components/ui/ToolScreen';
import { LanguageRow } from '../../../components/recognition/LanguageRow';
import { PageTextCard } from '../../../components/recognition/PageTextCard';
import { TextActions } from '../../../components/recognition/TextActions';

const words = strings.recognition;

export default function TextRoute(): ReactNode {
  const { title, pages } = useOpenDocument();
  const { premium } = usePremium();
  const recognition = useRecognition();
  const { language, plan, progress, prepare } = recognition;
  const [heights] = useState(() => new Map<string, number>());
  const saved = hasSavedText(pages);
  return (
    <ToolScreen
      title={words.title}
      subtitle={title}
      icon="text-recognition"
      tone="text"
      action={
        saved &&
        !plan &&
        !progress && (
          <IconButton icon="refresh" label={words.again} onPress={() => prepare(language, true)} />
        )
      }
      footer={<TextActions recognition={recognition} />}
      fullBleed
    >
      <FlatList
        data={saved || premium || progress ? pages : []}
        extraData={progress}
        initialNumToRender={8}
        maxToRenderPerBatch={2}
        windowSize={7}
        // Android loses the means to select text in a view that was clipped away.
        removeClippedSubviews={false}
        contentContainerStyle={[layout.column, styles.content]}
        ListHeaderComponent={<LanguageRow recognition={recognition} />}
        ListEmptyComponent={
          <EmptyState
            icon="text-recognition"
            tone="text"
            title={words.invitation}
            message={words.invitationDetail}
          />
        }
        renderItem={({ item, index }) => (
          <PageTextCard
            page={item}
            number={index + 1}
            progress={progress?.unsaved[item.id]}
            heights={heights}
          />
        )}
      />
    </ToolScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

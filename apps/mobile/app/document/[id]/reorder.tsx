import type { ReactNode } from 'react';
import { PageActionBar } from '../../../components/reorder/PageActionBar';
import { PageGrid } from '../../../components/reorder/PageGrid';
import { Measured } from '../../../components/ui/Measured';
import { SelectAllButton } from '../../../components/ui/SelectAllButton';
import { ToolScreen } from '../../../components/ui/ToolScreen';
import { useOpenDocument } from '../../../context/OpenDocumentContext';
import { useSelection } from '../../../hooks/useSelection';
import { strings } from '../../../lib/i18n';

export default function ReorderRoute(): ReactNode {
  const { pages } = useOpenDocument();
  const selection = useSelection(pages);
  const { length } = selection.items;
  return (
    <ToolScreen
      title={strings.document.tools.reorder}
      subtitle={length > 0 ? strings.common.selected(length) : strings.common.pages(pages.length)}
      icon="view-grid-outline"
      action={<SelectAllButton selection={selection} />}
      fullBleed
    >
      <Measured>{(size) => <PageGrid size={size} selection={selection} />}</Measured>
      <PageActionBar selection={selection} />
    </ToolScreen>
  );
}

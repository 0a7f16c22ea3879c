import type { ReactNode } from 'react';

import { useOpenDocument } from '../../context/OpenDocumentContext';
import { strings } from '../../lib/i18n';
import { ToolScreen } from '../ui/ToolScreen';

type Props = { footer?: ReactNode; children: ReactNode };

export function FaxFrame(props: Props): ReactNode {
  const { title } = useOpenDocument();
  return <ToolScreen title={strings.fax.title} subtitle={title} icon="fax" tone="fax" {...props} />;
}

import type { ReactNode } from 'react';
import { usePdfPicker } from '../../hooks/usePdfImport';
import { strings } from '../../lib/i18n';
import { IconButton } from '../ui/IconButton';
import { Logo } from '../ui/Logo';
import { TopHeader } from '../ui/TopHeader';

type Props = { count: number; folder: string | null; onSearch: () => void };

export function LibraryHeader({ count, folder, onSearch }: Props): ReactNode {
  const importPdf = usePdfPicker(folder);
  return (
    <TopHeader
      title={strings.library.title}
      logo={<Logo size={26} />}
      count={count}
      actions={
        count > 0 && (
          <>
            <IconButton
              icon="file-upload-outline"
              label={strings.intake.importPdf}
              onPress={() => importPdf()}
            />
            <IconButton icon="magnify" label={strings.common.search} onPress={onSearch} />
          </>
        )
      }
    />
  );
}

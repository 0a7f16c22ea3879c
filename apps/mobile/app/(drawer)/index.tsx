import { useState, type ReactNode } from 'react';
import { LibraryBrowser } from '../../components/library/LibraryBrowser';
import { LibrarySearch } from '../../components/library/LibrarySearch';
import { Screen } from '../../components/ui/Screen';
import { useLibraryView } from '../../hooks/useLibraryView';

export default function LibraryRoute(): ReactNode {
  const view = useLibraryView();
  const [searching, setSearching] = useState(false);
  return (
    <Screen>
      {searching ? (
        <LibrarySearch documents={view.all} onClose={() => setSearching(false)} />
      ) : (
        <LibraryBrowser view={view} onSearch={() => setSearching(true)} />
      )}
    </Screen>
  );
}

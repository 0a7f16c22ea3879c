/**
 * Until the returned function is called, the browser asks before a reload or closing the tab, and
 * its Back button calls `onBack`: left alone, that would get past the router's own guard.
 */
export function guardExits(onBack: () => void): () => void {
  const guard = new AbortController();
  const { signal } = guard;
  addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      onBack();
    },
    { signal },
  );
  return () => guard.abort();
}

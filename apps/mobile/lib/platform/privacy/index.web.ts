/** A tab switcher shows the tab's last frame, so the page is blanked as soon as it is hidden. */
export function hideFromSwitcher(): () => void {
  const { style } = document.body;
  const follow = (): void => void (style.visibility = document.hidden ? 'hidden' : '');
  document.addEventListener('visibilitychange', follow);
  return () => {
    document.removeEventListener('visibilitychange', follow);
    style.visibility = '';
  };
}

import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

/** Holds focus in the panel that takes the returned ref, and closes it on Escape. */
export function useModal(onClose: () => void): RefObject<HTMLElement | null> {
  const panel = useRef<HTMLElement>(null);
  const [opener] = useState(() => document.activeElement);
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.key !== 'Escape' || panel.current?.closest('[aria-hidden="true"]')) return;
    event.stopImmediatePropagation();
    onClose();
  });
  useEffect(() => {
    if (!panel.current?.contains(document.activeElement))
      panel.current?.focus({ preventScroll: true });
    const listener = (event: KeyboardEvent): void => onKey(event);
    // Captured, because text fields keep their key presses from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => {
      document.removeEventListener('keydown', listener, true);
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [opener]);
  return panel;
}

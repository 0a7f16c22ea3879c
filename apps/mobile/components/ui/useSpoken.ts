import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useCovered } from '../../context/CoveredContext';

/** About how long speech takes. */
const MS_PER_CHARACTER = 80;

/**
 * Has a phone's screen reader say the message. Of those that come while it speaks, it says the last.
 * A browser reads live regions instead, which iOS lacks, so callers mark one as well.
 */
export function useSpoken(message: string | null | undefined): void {
  const covered = useCovered();
  const silentAt = useRef(0);
  useEffect(() => {
    if (!message || covered || Platform.OS === 'web') return;
    const wait = Math.max(0, silentAt.current - performance.now());
    const timer = setTimeout(() => {
      silentAt.current = performance.now() + message.length * MS_PER_CHARACTER;
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }, wait);
    return () => clearTimeout(timer);
  }, [message, covered]);
}

import { useState } from 'react';
import { useSetToast } from '../contexts/ToastContext';

/** Wraps `openShareSheet`, which stays pending while the sheet is open and must not overlap. */
export function useShareAction(openShareSheet) {
  const setToast = useSetToast();
  const [isSharing, setIsSharing] = useState(false);

  async function startSharing() {
    setIsSharing(true);
    try {
      await openShareSheet();
    } catch {
      setToast({
        tone: 'warning',
        title: 'Sharing is unavailable',
        message: 'The video is still on this phone.',
      });
    }
    setIsSharing(false);
  }

  return { isSharing, startSharing };
}

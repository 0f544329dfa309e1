import { useEffect, useState } from 'react';

const AUTO_HIDE_DELAY_MS = 3000;

/** Controls hide after a delay while `canHide`, and a tap toggles them. Otherwise they stay. */
export function useControlsVisibility(canHide) {
  const [isHidden, setIsHidden] = useState(false);

  if (isHidden && !canHide) {
    setIsHidden(false);
  }

  useEffect(() => {
    if (!canHide || isHidden) {
      return undefined;
    }
    const timerId = setTimeout(() => setIsHidden(true), AUTO_HIDE_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [canHide, isHidden]);

  return { areControlsVisible: !isHidden, toggleControls: () => setIsHidden(!isHidden) };
}

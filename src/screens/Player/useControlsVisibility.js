import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';

const AUTO_HIDE_DELAY_MS = 3000;

/** Controls hide after a delay while `canHide`, and a tap toggles them. Otherwise they stay. */
export function useControlsVisibility(canHide) {
  const { isScreenReaderEnabled } = useServices();
  const [isHidden, setIsHidden] = useState(false);

  if (isHidden && !canHide) {
    setIsHidden(false);
  }

  useEffect(() => {
    if (!canHide || isHidden) {
      return undefined;
    }
    // Hiding would take the controls from under a screen reader's focus.
    const hideControls = async () => setIsHidden(!(await isScreenReaderEnabled()));
    const timerId = setTimeout(hideControls, AUTO_HIDE_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [canHide, isHidden, isScreenReaderEnabled]);

  return { areControlsVisible: !isHidden, toggleControls: () => setIsHidden(!isHidden) };
}

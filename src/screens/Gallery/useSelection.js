import { useCallback, useMemo, useState } from 'react';

/** `selectedIds` is null outside selection mode, and otherwise holds only ids in `recordings`. */
export function useSelection(recordings) {
  const [toggledIds, setToggledIds] = useState(null);

  if (toggledIds && recordings.length === 0) {
    setToggledIds(null);
  }

  const selectedIds = useMemo(
    () => toggledIds && new Set(recordings.map(({ id }) => id).filter((id) => toggledIds.has(id))),
    [recordings, toggledIds],
  );

  const toggleId = useCallback((id) => {
    setToggledIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) {
        ids.add(id);
      }
      return ids;
    });
  }, []);

  const isAllSelected = selectedIds?.size === recordings.length;

  return {
    selectedIds,
    isAllSelected,
    toggleId,
    toggleAll: () => setToggledIds(new Set(isAllSelected ? [] : recordings.map(({ id }) => id))),
    exitSelection: () => setToggledIds(null),
  };
}

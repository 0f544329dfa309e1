import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useRepositories, useServices } from '../../contexts/ServicesContext';

/**
 * Tracks the recordings on screen, and makes the per-recording native calls for those only: the
 * duration that API 28 omits from the listing, and the file check that finds stale rows.
 */
export function useVisibleRecordings() {
  const { mediaStore } = useServices();
  const { recordingRepository } = useRepositories();
  const listingCount = useStore(recordingRepository.store, (state) => state.listingCount);
  const [visibleIds, setVisibleIds] = useState(new Set());
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const checkedIdsRef = useRef(new Set());

  useEffect(() => {
    checkedIdsRef.current.clear();
  }, [listingCount]);

  useEffect(() => {
    const uncheckedRecordings = recordingRepository.store
      .getState()
      .recordings.filter(({ id }) => visibleIds.has(id) && !checkedIdsRef.current.has(id));
    for (const recording of uncheckedRecordings) {
      checkedIdsRef.current.add(recording.id);
      recordingRepository.loadDurationMs(recording);
    }
    if (mediaStore.canHaveStaleRows) {
      recordingRepository.hideMissingRecordings(uncheckedRecordings);
    }
  }, [listingCount, mediaStore, recordingRepository, visibleIds]);

  const handleViewableItemsChanged = useCallback(({ viewableItems }) => {
    setVisibleIds(new Set(viewableItems.map(({ item }) => item.id)));
    setFirstVisibleIndex((previousIndex) => viewableItems[0]?.index ?? previousIndex);
  }, []);

  return { visibleIds, firstVisibleIndex, handleViewableItemsChanged };
}

import { useFocusEffect, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { DeleteDialog } from '../../components/DeleteDialog';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { colors, COMPACT_MAX_FONT_SCALE } from '../../constants/theme';
import { useRepositories, useServices } from '../../contexts/ServicesContext';
import { formatCount } from '../../domain/formats';
import { useDeletion } from '../../hooks/useDeletion';
import { GalleryGrid } from './GalleryGrid';
import { GalleryPlaceholder } from './GalleryPlaceholder';
import { ListingErrorNotice } from './ListingErrorNotice';
import { useSelection } from './useSelection';

function SelectionBar({ selection, onDelete }) {
  const { selectedIds, isAllSelected, toggleAll, exitSelection } = selection;
  return (
    <TopBar
      title={`${selectedIds.size} selected`}
      backIcon="close"
      backLabel="Cancel selection"
      onBack={exitSelection}
    >
      <Button
        label={isAllSelected ? 'Unselect all' : 'Select all'}
        variant="text"
        maxFontScale={COMPACT_MAX_FONT_SCALE}
        onPress={toggleAll}
      />
      <IconButton
        icon="trash-outline"
        label="Delete selected"
        color={colors.danger}
        disabled={selectedIds.size === 0}
        onPress={() => onDelete([...selectedIds])}
      />
    </TopBar>
  );
}

export function GalleryScreen({ navigation }) {
  const { AdSlot } = useServices();
  const { store, refreshRecordings, retryListing } = useRepositories().recordingRepository;
  const recordings = useStore(store, (state) => state.recordings);
  const listingStatus = useStore(store, (state) => state.listingStatus);
  const selection = useSelection(recordings);
  const { requestDeletion, dialogProps } = useDeletion(selection.exitSelection);
  const [bannerHeight, setBannerHeight] = useState(0);
  const isSelecting = selection.selectedIds !== null;
  const hasRecordings = recordings.length > 0;

  usePreventRemove(isSelecting, selection.exitSelection);

  useFocusEffect(
    useCallback(() => {
      refreshRecordings();
    }, [refreshRecordings]),
  );

  const openRecording = useCallback(
    (recording) => navigation.navigate('Player', { recording }),
    [navigation],
  );

  return (
    <Screen toastStyle={{ marginBottom: bannerHeight }}>
      {isSelecting ? (
        <SelectionBar selection={selection} onDelete={requestDeletion} />
      ) : (
        <TopBar
          title="Gallery"
          subtitle={hasRecordings && formatCount(recordings.length, 'video')}
          onBack={navigation.goBack}
        />
      )}
      {hasRecordings && listingStatus === 'error' && <ListingErrorNotice onRetry={retryListing} />}
      {hasRecordings ? (
        <GalleryGrid
          recordings={recordings}
          selectedIds={selection.selectedIds}
          onOpen={openRecording}
          onToggle={selection.toggleId}
        />
      ) : (
        <GalleryPlaceholder
          listingStatus={listingStatus}
          onRetry={retryListing}
          onRecord={() => navigation.popToTop()}
        />
      )}
      <View onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}>
        <AdSlot placement="gallery" />
      </View>
      {dialogProps && <DeleteDialog {...dialogProps} />}
    </Screen>
  );
}

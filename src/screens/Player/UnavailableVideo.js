import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { colors } from '../../constants/theme';

export function UnavailableVideo({ isDamaged, onBack, onOpenGallery, onDelete }) {
  return (
    <Screen>
      <TopBar onBack={onBack} />
      <EmptyState
        icon="alert-circle-outline"
        iconColor={colors.warning}
        title="This video is no longer available"
        message={
          isDamaged
            ? 'The file is damaged and can’t be played.'
            : 'It was moved or deleted outside SoloTake.'
        }
      >
        <Button label="Back to Gallery" onPress={onOpenGallery} />
        {isDamaged && (
          <Button label="Delete" icon="trash" variant="dangerOutline" onPress={onDelete} />
        )}
      </EmptyState>
    </Screen>
  );
}

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { colors } from '../../constants/theme';

export function UnavailableVideo({ isDamaged, onBack, onOpenGallery, onRetry, onDelete }) {
  return (
    <Screen>
      <TopBar onBack={onBack} />
      <EmptyState
        icon="alert-circle-outline"
        iconColor={colors.warning}
        title="This video is no longer available"
        message={
          isDamaged
            ? 'It can’t be played. The file is probably damaged.'
            : 'It was moved or deleted outside SoloTake.'
        }
      >
        {isDamaged ? (
          <>
            {/* The player reports a busy decoder in the same way as a damaged file. */}
            <Button label="Try again" icon="refresh" onPress={onRetry} />
            <Button label="Delete" icon="trash" variant="dangerOutline" onPress={onDelete} />
          </>
        ) : (
          <Button label="Back to Gallery" onPress={onOpenGallery} />
        )}
      </EmptyState>
    </Screen>
  );
}

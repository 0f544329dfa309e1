import { formatCount } from '../domain/formats';
import { Button } from './Button';
import { Dialog } from './Dialog';

export function DeleteDialog({ videoCount, isDeleting, onConfirm, onCancel }) {
  const subject = formatCount(videoCount, 'video');
  const pronoun = videoCount === 1 ? 'It' : 'They';
  return (
    <Dialog
      title={isDeleting ? `Deleting ${subject}…` : `Delete ${subject}?`}
      message={`${pronoun} will be removed from this phone. This can’t be undone.`}
      onClose={() => !isDeleting && onCancel()}
    >
      <Button label="Cancel" variant="secondary" disabled={isDeleting} onPress={onCancel} />
      <Button label="Delete" variant="danger" isBusy={isDeleting} onPress={onConfirm} />
    </Dialog>
  );
}

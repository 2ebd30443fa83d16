import { memo } from 'react';
import { SWIPE_ACTION, SWIPE_MOVE } from '../../domain/buttons';
import { useUserSettings } from '../../hooks/useRecords';
import { DocumentCard, type DocumentCardProps } from './DocumentCard';
import { SwipeRow } from './SwipeRow';
import { useDocumentActions } from './useDocumentActions';

/** A card in a folder's list, with the swipes that the user has left on. */
export const DocumentRow = memo((props: DocumentCardProps) => {
  const { document, onResolve, checked } = props;
  const { main, move, draft } = useDocumentActions(document, onResolve);
  const { hiddenButtons } = useUserSettings();
  const swipes = (name: string) =>
    document.status !== 'done' &&
    checked === undefined &&
    !hiddenButtons.includes(name);
  return (
    <SwipeRow
      // A list hands a row to another document when its own leaves, even under a finger.
      subject={`${document.id} ${draft?.updatedAt}`}
      rightwards={swipes(SWIPE_ACTION) ? main : undefined}
      leftwards={swipes(SWIPE_MOVE) ? move : undefined}
    >
      <DocumentCard {...props} />
    </SwipeRow>
  );
});

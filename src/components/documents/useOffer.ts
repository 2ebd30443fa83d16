import { offerFor } from '../../domain/buttons';
import type { Doc } from '../../domain/records/document';
import { useMe, useUserSettings } from '../../hooks/useRecords';

/** The actions that this user is offered on a document while it is open. */
export const useOffer = (document: Doc) =>
  offerFor(document, useMe().role, useUserSettings().hiddenButtons);

import { createContext, useContext, type ReactElement } from 'react';

export interface ActionsHost {
  /** Shows a sheet in place of any other. It outlives the card or document that asked for it. */
  present(sheet: ReactElement): void;
  dismiss(): void;
  /** What the toast's Undo would do, for its keyboard shortcut. */
  latestUndo: { current?: () => void };
  /** The words of actions that were undone, which their sheets open with. */
  undoneRemarks: Map<string, string>;
}

export const ActionsHostContext = createContext<ActionsHost>({
  present: () => {},
  dismiss: () => {},
  latestUndo: {},
  undoneRemarks: new Map(),
});

export const useActionsHost = () => useContext(ActionsHostContext);

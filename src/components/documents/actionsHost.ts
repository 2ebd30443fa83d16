import { createContext, useContext, type ReactElement } from 'react';

export interface ActionsHost {
  /** Shows a sheet in place of any other. It outlives the card or document that asked for it. */
  present(sheet: ReactElement): void;
  dismiss(): void;
  /** What the toast's Undo would do, for its keyboard shortcut. */
  latestUndo: { current?: () => void };
}

export const ActionsHostContext = createContext<ActionsHost>({
  present: () => {},
  dismiss: () => {},
  latestUndo: {},
});

export const useActionsHost = () => useContext(ActionsHostContext);

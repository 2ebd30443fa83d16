import {
  Fragment,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { holdTaps } from '../../store/tapGuard';
import { ActionsHostContext, type ActionsHost } from './actionsHost';
import { useShortcuts } from './useShortcuts';

/** Draws the sheets that document actions open, above every screen. */
export function DocumentActionsHost({ children }: { children: ReactNode }) {
  const [shown, setShown] = useState<{ key: number; sheet: ReactElement }>();
  const host = useMemo<ActionsHost>(
    () => ({
      present(sheet) {
        holdTaps();
        setShown(before => ({ key: (before?.key ?? 0) + 1, sheet }));
      },
      dismiss() {
        holdTaps();
        setShown(undefined);
      },
      latestUndo: {},
    }),
    [],
  );
  useShortcuts({ KeyU: () => host.latestUndo.current?.() });
  return (
    <ActionsHostContext value={host}>
      {children}
      {shown && <Fragment key={shown.key}>{shown.sheet}</Fragment>}
    </ActionsHostContext>
  );
}

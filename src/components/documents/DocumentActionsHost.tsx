import { useNavigation } from '@react-navigation/native';
import {
  Fragment,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { holdTaps } from '../../store/tapGuard';
import { LockedContext } from '../ui';
import { ActionsHostContext, type ActionsHost } from './actionsHost';
import { useHoldOnChange } from './useHoldOnChange';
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
      undoneRemarks: new Map(),
    }),
    [],
  );
  // A screen that comes into view, or from under the lock, may have an action right under the finger.
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('state', holdTaps), [navigation]);
  useHoldOnChange(useContext(LockedContext));
  useShortcuts({ KeyU: () => host.latestUndo.current?.() });
  return (
    <ActionsHostContext value={host}>
      {children}
      {shown && <Fragment key={shown.key}>{shown.sheet}</Fragment>}
    </ActionsHostContext>
  );
}

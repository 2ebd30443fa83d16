import { useContext, useEffect, useEffectEvent } from 'react';
import { SHORTCUTS } from '../../domain/buttons';
import { useUserSettings } from '../../hooks/useRecords';
import { keys } from '../../services/keyboard';
import { LockedContext } from '../ui';

/** Binds keys, by their codes, while the app is unlocked and the user has shortcuts on. */
export function useShortcuts(
  bindings: Partial<Record<string, () => void>>,
  active = true,
): void {
  const locked = useContext(LockedContext);
  const { hiddenButtons } = useUserSettings();
  const listening = active && !locked && !hiddenButtons.includes(SHORTCUTS);
  const onKey = useEffectEvent((code: string) => {
    bindings[code]?.();
    return bindings[code] !== undefined;
  });
  useEffect(
    () => (listening ? keys.listen(code => onKey(code)) : undefined),
    [listening],
  );
}

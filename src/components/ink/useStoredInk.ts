import { useMemo } from 'react';
import { sheetFromBytes } from '../../domain/ink/sheet';
import type { Stroke } from '../../domain/ink/stroke';
import { useMediaBytes } from '../../hooks/useMediaBytes';

export type InkTrouble = 'loading' | 'away' | 'unreadable';

/** The strokes under a media key, or why they cannot be shown. */
export function useStoredInk(
  inkKey: string | null | undefined,
): Stroke[] | InkTrouble {
  const bytes = useMediaBytes(inkKey);
  return useMemo(() => {
    if (!bytes) {
      return bytes === null ? 'away' : 'loading';
    }
    try {
      return sheetFromBytes(bytes);
    } catch {
      return 'unreadable';
    }
  }, [bytes]);
}

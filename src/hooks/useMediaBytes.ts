import { useEffect, useState } from 'react';
import { useSignal } from './useSignal';
import { useWorkspace } from './useWorkspace';

/** A piece of media: `undefined` while it loads, and `null` while it is out of reach. It tries again on reconnecting. */
export function useMediaBytes(
  mediaKey: string | null | undefined,
): Uint8Array | null | undefined {
  const { files, sync } = useWorkspace();
  const { online } = useSignal(sync.summary);
  const [read, setRead] = useState<{
    mediaKey: string;
    bytes: Uint8Array | null;
  }>();
  const bytes = read && read.mediaKey === mediaKey ? read.bytes : undefined;
  const have = !!bytes;
  useEffect(() => {
    if (!mediaKey || have) {
      return;
    }
    let wanted = true;
    void files
      .readMedia(mediaKey)
      .catch(() => undefined)
      .then(found => wanted && setRead({ mediaKey, bytes: found ?? null }));
    return () => {
      wanted = false;
    };
  }, [files, have, mediaKey, online]);
  return bytes;
}

import { useMemo } from 'react';
import { needsTranscript } from '../../domain/resolutions/transcript';
import { useAll } from '../../hooks/useRecords';

/** The resolutions that wait to be typed out, oldest first. */
export function useToTranscribe() {
  const resolutions = useAll('resolution');
  return useMemo(
    () =>
      resolutions
        .filter(needsTranscript)
        .sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1)),
    [resolutions],
  );
}

import { useEffect } from 'react';
import { geometryOf } from '../../domain/marks/geometry';
import { byAge } from '../../domain/marks/order';
import type { Annotation } from '../../domain/records/annotation';
import type { PageMark } from '../../domain/viewerMessages';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { PageLink } from '../viewer/PageLink';

function forPage(annotation: Annotation): PageMark[] {
  const { id, page, mediaKey, text } = annotation;
  const geometry = geometryOf(annotation);
  return geometry ? [{ id, page, geometry, mediaKey, hasNote: !!text }] : [];
}

/** Keeps the page's marks the same as the records, sending only those that change. */
export function useShownMarks(link: PageLink, id: string, isDrawn: boolean) {
  const { records, sync } = useWorkspace();
  useEffect(() => {
    if (!isDrawn) {
      return;
    }
    let sent: readonly Annotation[] | undefined;
    const update = (again?: (mark: Annotation) => boolean) => {
      const marks = records.children('annotation', id);
      if (marks === sent && !again) {
        return;
      }
      const known = new Set(sent);
      const kept = new Set(marks.map(mark => mark.id));
      const put = marks.filter(mark => !known.has(mark) || again?.(mark));
      const gone = (sent ?? []).filter(mark => !kept.has(mark.id));
      if (!sent || put.length + gone.length > 0) {
        link.order(id, {
          type: 'marks',
          reset: !sent,
          put: put.sort(byAge).flatMap(forPage),
          drop: [...gone, ...put].map(mark => mark.id),
        });
      }
      sent = marks;
    };
    update();

    // Photos that were out of reach are asked for again on reconnecting.
    let wasOnline = sync.summary.current().online;
    const stopSync = sync.summary.subscribe(({ online }) => {
      if (online && !wasOnline) {
        update(mark => mark.type === 'photo');
      }
      wasOnline = online;
    });
    const stopRecords = records.subscribe(() => update());
    return () => {
      stopSync();
      stopRecords();
    };
  }, [link, id, isDrawn, records, sync]);
}

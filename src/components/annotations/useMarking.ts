import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { geometryOf } from '../../domain/marks/geometry';
import { centredOn } from '../../domain/marks/placement';
import type {
  Annotation,
  AnnotationType,
} from '../../domain/records/annotation';
import { mayChangeAnnotation } from '../../domain/rules/annotation';
import type { FromPage, Spot } from '../../domain/viewerMessages';
import { useMe, useRecord } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import {
  changeMark,
  type MarkChanges,
} from '../../usecases/annotations/markEdits';
import { MarkHistory } from '../../usecases/annotations/MarkHistory';
import {
  type LooseMark,
  placeMark,
} from '../../usecases/annotations/placeMark';
import { useToast } from '../ui';
import type { PageLink } from '../viewer/PageLink';
import { useShownMarks } from './useShownMarks';

/** What the user is doing with marks. With nothing set, they are reading. */
interface Mode {
  tool?: AnnotationType;
  /** A stamp or signature that waits for a tap on the page. */
  placing?: LooseMark;
  selectedId?: string;
  /** The selected mark goes to the next tap. */
  moving?: boolean;
}

/** The state of the tools on the document that is open. */
export function useMarking(
  link: PageLink,
  documentId: string,
  isDrawn: boolean,
) {
  const { t } = useTranslation();
  const toast = useToast();
  const workspace = useWorkspace();
  const me = useMe();
  const sitting = useMemo(
    () => ({ documentId, history: new MarkHistory(workspace) }),
    [documentId, workspace],
  );
  const { history } = sitting;
  const [state, setState] = useState<{ sitting?: object; mode: Mode }>({
    mode: {},
  });
  const mode = isDrawn && state.sitting === sitting ? state.mode : {};
  const setMode = (next: Mode) => setState({ sitting, mode: next });

  const selected = useRecord('annotation', mode.selectedId);
  const mayChange = !!selected && mayChangeAnnotation(me, selected);
  useShownMarks(link, documentId, isDrawn);
  const markId = selected?.id ?? null;
  useEffect(() => {
    link.order(documentId, { type: 'select', markId, movable: mayChange });
  }, [link, documentId, markId, mayChange]);

  const showFailure = (work: Promise<unknown>) => {
    work.catch(() => toast(t('common.saveFailed')));
  };
  const change = (mark: Annotation, changes: MarkChanges) =>
    history.record(() => changeMark(workspace, mark, changes));
  const place = async (spot: Spot, mark: LooseMark) => {
    const edit = await history.record(() =>
      placeMark(workspace, documentId, spot, mark),
    );
    return edit.markId;
  };
  const select = (selectedId?: string | null) =>
    setMode({ selectedId: selectedId ?? undefined });

  const onEvent = useEffectEvent(async (event: FromPage) => {
    const geometry = selected && geometryOf(selected);
    if (event.type === 'moved' && geometry && event.markId === selected.id) {
      const moved = { ...geometry, matrix: event.matrix };
      await change(selected, { geometry: moved }).catch(error => {
        // Letting go of the mark puts it back.
        select();
        throw error;
      });
    } else if (event.type === 'tapped' && event.id === documentId) {
      const { spot } = event;
      if (mode.placing) {
        select();
        select(await place(spot, mode.placing));
      } else if (mode.moving && geometry) {
        select(selected.id);
        const moved = centredOn(spot, geometry.figure);
        await change(selected, { page: spot.page, geometry: moved });
      } else if (mode.tool !== 'audio') {
        select(event.markId);
      }
    }
  });
  const handle = useEffectEvent((event: FromPage) =>
    showFailure(onEvent(event)),
  );
  useEffect(() => link.listen(event => handle(event)), [link]);

  return {
    link,
    documentId,
    history,
    mode,
    setMode,
    selected,
    mayChange,
    select,
    change,
    place,
    showFailure,
  };
}
export type Marking = ReturnType<typeof useMarking>;

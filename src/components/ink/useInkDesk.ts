import { useLayoutEffect, useRef, useState } from 'react';
import { INK_COLOURS, INK_WIDTHS } from '../../domain/ink/pens';
import type { Spot, Stroke } from '../../domain/ink/stroke';
import { touches } from '../../domain/ink/touches';
import { useWorkspace } from '../../hooks/useWorkspace';
import {
  choosePen,
  penChoices,
  type PenChoices,
} from '../../usecases/ink/penChoices';

type Sheet = readonly Stroke[];

const REMEMBERED_STEPS = 200;

/** The tools and history of one sheet, shared by every view of it. */
export function useInkDesk(strokes: Sheet, onChange: (strokes: Sheet) => void) {
  const workspace = useWorkspace();
  const [tool, setTool] = useState<'pen' | 'eraser'>('pen');
  const [pen, setPen] = useState(() => penChoices(workspace));
  const [past, setPast] = useState<Sheet[]>([]);
  const [future, setFuture] = useState<Sheet[]>([]);

  const inContact = useRef(false);

  // A fast hand finishes several strokes between two renders.
  const now = useRef(strokes);
  useLayoutEffect(() => {
    now.current = strokes;
  }, [strokes]);

  function show(next: Sheet) {
    now.current = next;
    onChange(next);
  }

  function change(next: Sheet, newStep = true) {
    const before = now.current;
    if (newStep) {
      setPast(steps => [...steps.slice(1 - REMEMBERED_STEPS), before]);
      setFuture([]);
    }
    show(next);
  }

  return {
    strokes,
    inContact,
    tool,
    setTool,
    pen,
    nib: { colour: INK_COLOURS[pen.colour], width: INK_WIDTHS[pen.width] },
    choose(changes: Partial<PenChoices>) {
      choosePen(workspace, changes);
      setPen(penChoices(workspace));
    },
    add(stroke: Stroke) {
      // The surface may have just seen its first pen.
      setPen(penChoices(workspace));
      change([...now.current, stroke]);
    },
    /** Returns whether anything went. The rest of a sweep joins its first step of history. */
    erase(from: Spot, to: Spot, reach: number, newStep: boolean): boolean {
      const left = now.current.filter(one => !touches(one, from, to, reach));
      const erased = left.length < now.current.length;
      if (erased) {
        change(left, newStep);
      }
      return erased;
    },
    clear: () => change([]),
    canUndo: past.length > 0,
    undo() {
      setFuture([...future, strokes]);
      setPast(past.slice(0, -1));
      show(past[past.length - 1] ?? strokes);
    },
    canRedo: future.length > 0,
    redo() {
      setPast([...past, strokes]);
      setFuture(future.slice(0, -1));
      show(future[future.length - 1] ?? strokes);
    },
  };
}

export type InkDesk = ReturnType<typeof useInkDesk>;

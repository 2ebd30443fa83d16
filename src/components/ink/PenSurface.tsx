import { useLayoutEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import {
  PalmRules,
  type DrawEvent,
  type MoveEvent,
  type PointerReport,
} from '../../domain/ink/PalmRules';
import { useWorkspace } from '../../hooks/useWorkspace';
import {
  choosePen,
  fingersDraw,
  penChoices,
} from '../../usecases/ink/penChoices';
import { PointerField } from './PointerField';

interface Props extends ViewProps {
  onDraw(event: DrawEvent): void;
  onMove?(event: MoveEvent): void;
}

/** Takes every touch on it, and sorts them into drawing, moving the paper, and a resting hand. */
export function PenSurface({ onDraw, onMove, ...view }: Props) {
  const workspace = useWorkspace();
  const latest = useRef({ workspace, onDraw, onMove });
  useLayoutEffect(() => {
    latest.current = { workspace, onDraw, onMove };
  });

  const [onReport] = useState(() => {
    const choices = () => penChoices(latest.current.workspace);
    const rules = new PalmRules({
      fingersDraw: () => fingersDraw(choices()),
      onPen() {
        if (!choices().penSeen) {
          choosePen(latest.current.workspace, { penSeen: true });
        }
      },
      onDraw: event => latest.current.onDraw(event),
      onMove: event => latest.current.onMove?.(event),
    });
    return (report: PointerReport) => rules.report(report);
  });

  return <PointerField {...view} onReport={onReport} onWheel={onMove} />;
}

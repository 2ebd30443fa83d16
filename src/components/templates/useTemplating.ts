import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { Doc } from '../../domain/records/document';
import type { Point } from '../../domain/records/resolution';
import type { Template, TemplateKind } from '../../domain/records/template';
import {
  applyTemplate,
  type Gap,
  type Place,
} from '../../domain/templates/applyTemplate';
import { followFields } from '../../domain/templates/followFields';
import { firstBlank } from '../../domain/templates/placeholders';
import { useTemplates, useTemplateSetting } from '../../hooks/useTemplates';
import { useWorkspace } from '../../hooks/useWorkspace';
import { noteTemplateUse } from '../../usecases/templates/noteTemplateUse';

interface Options {
  kind: TemplateKind;
  document?: Doc;
  points: readonly Point[];
  /** The templates that have gone into these points so far, by id. */
  usedIds?: readonly string[];
  onChange(points: Point[], usedIds: readonly string[]): void;
  /** The id of a template to put in as the form opens. */
  startWith?: string;
}

interface Insertion {
  template: Template;
  before: readonly Point[];
  after: readonly Point[];
}

export type Templating = ReturnType<typeof useTemplating>;

/** Ties templates to a form's points. `TemplateStrip` and each point's `TemplateField` draw it. */
export function useTemplating({
  kind,
  document,
  points,
  usedIds = [],
  onChange,
  startWith,
}: Options) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const templates = useTemplates(kind, document?.sender);
  const setting = useTemplateSetting()(document);
  const inputs = useRef(new Map<number, TextInput | null>()).current;
  const [cursor, setCursor] = useState<Place & { forced?: boolean }>();
  const [gap, setGap] = useState<{ kind: Gap; index: number }>();
  const used = usedIds.flatMap(
    id => templates.find(each => each.id === id) ?? [],
  );
  const [last, setLast] = useState<Insertion>();
  // Until anything else changes, the latest template can be taken out again.
  const fresh =
    last?.after.length === points.length &&
    last.after.every((point, nth) => point === points[nth])
      ? last
      : undefined;

  function place(): Place {
    const index =
      cursor && cursor.index < points.length ? cursor.index : points.length - 1;
    const { length } = points[index]?.text ?? '';
    return cursor?.index === index
      ? {
          index,
          start: Math.min(cursor.start, length),
          end: Math.min(cursor.end, length),
        }
      : { index, start: length, end: length };
  }

  function insert(template: Template, at = place()) {
    // Where the user has not put the cursor, they have had no chance to type a space.
    const runsOn =
      (fresh ?? !cursor) &&
      at.start === at.end &&
      /\S$/.test(points[at.index]!.text.slice(0, at.start));
    const body = runsOn ? ` ${template.body}` : template.body;
    const filled = applyTemplate({ ...template, body }, setting, points, at);
    setGap(
      filled.gap === 'blank'
        ? undefined
        : filled.gap && { kind: filled.gap, index: filled.cursor.index },
    );
    if (filled.gap !== 'tooLong') {
      onChange(filled.points, [...usedIds, template.id]);
      setCursor({ ...filled.cursor, forced: true });
      setLast({ template, before: points, after: filled.points });
      noteTemplateUse(
        workspace,
        template.id,
        document ? [document.sender] : [],
      );
    }
  }

  function reset() {
    setLast(undefined);
    setCursor(undefined);
    setGap(undefined);
  }

  function toggle(template: Template) {
    if (fresh?.template.id === template.id) {
      onChange([...fresh.before], usedIds.slice(0, -1));
      reset();
    } else {
      insert(template);
    }
  }

  // Only a blank raises the keyboard: after a finished phrase the next tap is Save.
  useEffect(() => {
    if (cursor?.forced && cursor.end > cursor.start) {
      inputs.get(cursor.index)?.focus();
    }
  }, [cursor, inputs]);

  const started = useRef<string>(undefined);
  useEffect(() => {
    const template = templates.find(({ id }) => id === startWith);
    if (template && started.current !== startWith) {
      started.current = startWith;
      insert(template);
    }
  });

  const before = useRef(points);
  useEffect(() => {
    const followed = followFields(before.current, points, setting, used);
    before.current = points;
    if (followed) {
      onChange(followed, usedIds);
    }
  });

  function gapMessage(): string | undefined {
    const point = gap && points[gap.index];
    const closed = {
      tooLong: false,
      blank: !firstBlank(point?.text ?? ''),
      executorLeft: false,
      executor: points.every(({ executorIds }) => executorIds.length > 0),
      due: !!point?.dueAt,
    };
    return gap && point && !closed[gap.kind]
      ? t(`templates.gap.${gap.kind}`)
      : undefined;
  }

  return {
    kind,
    templates,
    setting,
    points,
    used,
    inputs,
    cursor,
    gap: gap && { ...gap, message: gapMessage() },
    insert,
    /** Puts a template in, or takes it out if it was the last change. */
    toggle,
    reset,
    moveCursor: setCursor,
    type(index: number, text: string) {
      setCursor(now => now && { ...now, forced: false });
      setGap(now => (now?.kind === 'tooLong' ? undefined : now));
      onChange(
        points.map((point, nth) =>
          nth === index ? { ...point, text } : point,
        ),
        usedIds,
      );
    },
    /** Call before saving. If a blank is unfilled, it says so, puts the cursor there and returns true. */
    stopAtBlank(): boolean {
      const index = points.findIndex(({ text }) => firstBlank(text));
      if (index >= 0) {
        setGap({ kind: 'blank', index });
        setCursor({ index, ...firstBlank(points[index]!.text)!, forced: true });
      }
      return index >= 0;
    },
  };
}

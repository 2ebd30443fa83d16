import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { LIMITS } from '../../domain/limits';
import type { TemplatePoint } from '../../domain/records/template';
import {
  PLACEHOLDERS,
  type Placeholder,
  type TextRange,
} from '../../domain/templates/placeholders';
import { ExecutorPicker } from '../pickers/ExecutorPicker';
import { Button, Card, Pill, PillRow, Section } from '../ui';
import { CursorField } from './CursorField';
import { DeadlinePicker } from './DeadlinePicker';

interface Props {
  point: TemplatePoint;
  /** Counted from 1, and absent while this is the only point. */
  number?: number;
  error?: string;
  /** Each new object here puts the cursor in the text. */
  focus?: object;
  onChange(point: TemplatePoint): void;
  onRemove(): void;
}

export function TemplatePointCard({
  point,
  number,
  error,
  focus,
  onChange,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const { body } = point;
  const input = useRef<TextInput>(null);
  const cursor = useRef<TextRange>({ start: body.length, end: body.length });
  const [forced, setForced] = useState<TextRange>();

  useEffect(() => {
    if (focus) {
      input.current?.focus();
    }
  }, [focus]);

  function insert(name: Placeholder) {
    const head = `${body.slice(0, cursor.current.start)}{${name}}`;
    onChange({ ...point, body: head + body.slice(cursor.current.end) });
    cursor.current = { start: head.length, end: head.length };
    setForced(cursor.current);
    input.current?.focus();
  }

  return (
    <Card>
      <CursorField
        ref={input}
        label={
          number && number > 1
            ? t('templates.point', { number })
            : t('templates.text')
        }
        caption={number ? t('templates.point', { number }) : undefined}
        limit={LIMITS.text}
        value={body}
        error={error}
        selection={forced}
        onChangeText={typed => {
          setForced(undefined);
          onChange({ ...point, body: typed });
        }}
        onCursor={range => {
          cursor.current = range;
          setForced(undefined);
        }}
      />
      <PillRow>
        {PLACEHOLDERS.map(name => (
          <Pill
            key={name}
            icon="code-braces"
            label={t(`templates.placeholder.${name}`)}
            aria-label={t('templates.insert', {
              name: t(`templates.placeholder.${name}`),
            })}
            onPress={() => insert(name)}
          />
        ))}
      </PillRow>
      <Section title={t('pickers.executors')}>
        <ExecutorPicker
          value={point.executorIds ?? []}
          onChange={executorIds => onChange({ ...point, executorIds })}
        />
      </Section>
      <Section title={t('templates.deadline.title')}>
        <DeadlinePicker
          value={point.deadline ?? null}
          onChange={deadline => onChange({ ...point, deadline })}
        />
      </Section>
      {number && (
        <Button
          variant="text"
          tone="danger"
          icon="trash-can-outline"
          label={t('templates.removePoint', { number })}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import type { Template } from '../../domain/records/template';
import { applyTemplate } from '../../domain/templates/applyTemplate';
import { offerFor } from '../../domain/templates/offer';
import { Pill, Row, Txt, type FieldProps } from '../ui';
import { CursorField } from './CursorField';
import type { Templating } from './useTemplating';

interface Props extends Partial<Omit<FieldProps, 'value' | 'onChangeText'>> {
  templating: Templating;
  /** Which point's text this is. */
  index?: number;
}

/** A point's text. It tells templates where the cursor is, and offers one whose first words are being typed. */
export function TemplateField({
  templating,
  index = 0,
  error,
  ...field
}: Props) {
  const { t } = useTranslation();
  const { templates, setting, points, inputs } = templating;
  const text = points[index]?.text ?? '';
  const cursor =
    templating.cursor?.index === index ? templating.cursor : undefined;
  const gap = templating.gap?.index === index ? templating.gap : undefined;
  const refused = gap?.kind === 'blank' || gap?.kind === 'tooLong';

  const textOf = (template: Template) =>
    applyTemplate(template, setting).points[0]!.text;
  const typing =
    cursor &&
    !cursor.forced &&
    cursor.start === cursor.end &&
    !/^[^\n]/.test(text.slice(cursor.end));
  const offer = typing
    ? offerFor(templates, textOf, text.slice(0, cursor.end))
    : undefined;

  return (
    <>
      <CursorField
        label={t('templates.text')}
        {...field}
        ref={input => {
          inputs.set(index, input);
        }}
        value={text}
        error={(refused && gap.message) || error}
        selection={
          cursor?.forced ? { start: cursor.start, end: cursor.end } : undefined
        }
        onChangeText={typed => templating.type(index, typed)}
        onCursor={selection => templating.moveCursor({ index, ...selection })}
      />
      {!refused && gap?.message ? (
        <Txt role="status" size="small" tone="warning">
          {gap.message}
        </Txt>
      ) : null}
      {cursor && offer && (
        <Row>
          <Pill
            icon="auto-fix"
            label={t('templates.offer', { name: offer.template.name })}
            onPress={() =>
              templating.insert(offer.template, {
                index,
                start: offer.start,
                end: cursor.end,
              })
            }
          />
        </Row>
      )}
    </>
  );
}

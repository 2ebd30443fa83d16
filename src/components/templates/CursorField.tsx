import type { TextRange } from '../../domain/templates/placeholders';
import { Field, type FieldProps } from '../ui';

interface BrowserInput {
  selectionStart?: number;
  selectionEnd?: number;
}

/** A multi-line field that reports where its cursor is. */
export function CursorField({
  onCursor,
  ...field
}: FieldProps & { onCursor(range: TextRange): void }) {
  return (
    <Field
      multiline
      {...field}
      onSelectionChange={({ nativeEvent }) => onCursor(nativeEvent.selection)}
      // In a browser, React misses a selection that neither a key nor the mouse made.
      onBlur={({ target }) => {
        const { selectionStart: start, selectionEnd: end } =
          target as BrowserInput;
        if (start !== undefined && end !== undefined) {
          onCursor({ start, end });
        }
      }}
    />
  );
}

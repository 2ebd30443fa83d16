import { View } from 'react-native';
import { countCharacters } from '../../domain/characters';
import { makeStyles } from '../../theme';
import { InputBox, type InputBoxProps } from './InputBox';
import { Row } from './Row';
import { Txt } from './Txt';

export interface FieldProps extends Omit<InputBoxProps, 'invalid'> {
  /** The accessible name, and the caption unless `caption` is given. */
  label: string;
  /** Words to draw in place of the label, or `null` for none. */
  caption?: string | null;
  error?: string | null;
  hint?: string;
  /** Shows "6 / 40". Typing is never cut off: the form refuses what is too long. */
  limit?: number;
}

export function Field({
  label,
  caption = label,
  error,
  hint,
  limit,
  ...input
}: FieldProps) {
  const styles = useStyles();
  const used = limit ? countCharacters(input.value?.trim() ?? '') : 0;
  return (
    <View style={styles.field}>
      {caption || limit ? (
        <Row spread>
          <Txt size="small" bold style={styles.caption}>
            {caption}
          </Txt>
          {limit ? (
            <Txt size="caption" tone={used > limit ? 'danger' : 'faint'}>
              {`${used} / ${limit}`}
            </Txt>
          ) : null}
        </Row>
      ) : null}
      <InputBox aria-label={label} invalid={Boolean(error)} {...input} />
      {error ? (
        <Txt role="alert" size="small" tone="danger">
          {error}
        </Txt>
      ) : hint ? (
        <Txt size="caption" tone="faint">
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  field: { gap: space.sm },
  caption: { flexShrink: 1 },
}));

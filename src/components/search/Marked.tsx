import { Fragment } from 'react';
import { Text } from 'react-native';
import type { MarkedText } from '../../domain/text/excerpt';
import { makeStyles } from '../../theme';

/** Text with its matches marked. It goes inside a `Txt`, whose size and weight it takes. */
export function Marked({ text, spans }: MarkedText) {
  const styles = useStyles();
  return (
    <>
      {spans.map(({ start, end }, at) => (
        <Fragment key={start}>
          {text.slice(spans[at - 1]?.end ?? 0, start)}
          <Text testID="search-mark" style={styles.mark}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(spans[spans.length - 1]?.end ?? 0)}
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  mark: {
    backgroundColor: colours.mark,
    color: colours.onMark,
    borderRadius: 3,
  },
}));

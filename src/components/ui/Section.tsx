import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Card } from './Card';
import { Row } from './Row';
import { Txt } from './Txt';

interface Props {
  title?: string;
  /** Drawn at the end of the title's line. */
  action?: ReactNode;
  hint?: string;
  /** Sets the children in one card, with a line between them. */
  rows?: boolean;
  children: ReactNode;
}

export function Section({ title, action, hint, rows, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <Row spread wrap>
          <Txt role="heading" aria-level={2} size="small" bold>
            {title}
          </Txt>
          {action}
        </Row>
      ) : null}
      {rows ? (
        <Card flush>
          {Children.map(children, child =>
            child ? <View style={styles.ruled}>{child}</View> : null,
          )}
        </Card>
      ) : (
        children
      )}
      {hint ? (
        <Txt size="caption" tone="faint">
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  section: { gap: space.sm },
  // Each row's line overlaps the one before, so a row that draws nothing leaves no trace.
  ruled: { marginTop: -1, borderTopWidth: 1, borderTopColor: colours.line },
}));

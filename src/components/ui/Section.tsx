import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  title?: string;
  /** Drawn at the end of the title's line. */
  action?: ReactNode;
  /** A quiet button at the end of the title's line. */
  link?: {
    label: string;
    icon?: IconName;
    expanded?: boolean;
    onPress(): void;
  };
  hint?: string;
  /** Sets the children in one card, with a line between them. */
  rows?: boolean;
  children: ReactNode;
}

export function Section({ title, action, link, hint, rows, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <Row spread wrap>
          <Txt role="heading" aria-level={2} size="small" bold>
            {title}
          </Txt>
          {action}
          {link && (
            <Tap
              aria-label={link.label}
              aria-expanded={link.expanded}
              onPress={() => link.onPress()}
              style={styles.link}
            >
              {link.icon && <Icon name={link.icon} size={18} tone="brand" />}
              <Txt size="small" tone="brand">
                {link.label}
              </Txt>
            </Tap>
          )}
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

const useStyles = makeStyles(({ colours, space, target }) => ({
  section: { gap: space.sm },
  // A full-size target that takes no more of the column than the title does.
  link: {
    minHeight: target,
    marginVertical: -space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  // Each row's line overlaps the one before, so a row that draws nothing leaves no trace.
  ruled: { marginTop: -1, borderTopWidth: 1, borderTopColor: colours.line },
}));

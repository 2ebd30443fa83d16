import type { ReactNode } from 'react';
import { makeStyles } from '../../theme';
import { Icon, Row, Txt, type IconName } from '../ui';

interface Props {
  icon?: IconName;
  lines?: number;
  children: ReactNode;
}

/** A recessed line that quotes something: a note, a reason or a search hit. */
export function Aside({ icon, lines, children }: Props) {
  const styles = useStyles();
  return (
    <Row style={styles.aside}>
      {icon && <Icon name={icon} size={16} tone="secondary" />}
      <Txt
        size="small"
        tone="secondary"
        numberOfLines={lines}
        style={styles.words}
      >
        {children}
      </Txt>
    </Row>
  );
}

const useStyles = makeStyles(({ colours, space, radius }) => ({
  aside: {
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colours.field,
  },
  words: { flex: 1 },
}));

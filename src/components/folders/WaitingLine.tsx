import { makeStyles } from '../../theme';
import { Row, Txt } from '../ui';

interface Props {
  waiting: string | null;
  overdue: string | null;
}

/** "3 waiting" and "2 overdue". Each stays whole when the line wraps. */
export function WaitingLine({ waiting, overdue }: Props) {
  const styles = useStyles();
  return (
    <Row wrap style={styles.line}>
      {waiting ? (
        <Txt size="caption" tone="faint" style={styles.part}>
          {waiting}
        </Txt>
      ) : null}
      {overdue ? (
        <Txt size="caption" tone="danger" bold style={styles.part}>
          {overdue}
        </Txt>
      ) : null}
    </Row>
  );
}

const useStyles = makeStyles(({ space, type }) => ({
  line: { columnGap: space.sm, rowGap: 0, minHeight: type.caption.lineHeight },
  part: { flexShrink: 1 },
}));

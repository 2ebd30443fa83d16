import { makeStyles } from '../../theme';
import { Row, Txt } from '../ui';

interface Props {
  label: string;
  overdue?: boolean;
  /** Which of a document's dates the headings go by. */
  field?: string;
}

export function DateHeading({ label, overdue, field }: Props) {
  const styles = useStyles();
  return (
    <Row spread wrap style={styles.heading}>
      <Txt
        role="heading"
        aria-level={2}
        size="small"
        bold
        tone={overdue ? 'danger' : 'faint'}
      >
        {label}
      </Txt>
      {field ? (
        <Txt size="caption" tone="faint">
          {field}
        </Txt>
      ) : null}
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { rowGap: 0, paddingTop: space.xs, paddingBottom: space.sm },
}));

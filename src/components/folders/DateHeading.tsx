import { makeStyles } from '../../theme';
import { Txt } from '../ui';

interface Props {
  label: string;
  overdue?: boolean;
}

export function DateHeading({ label, overdue }: Props) {
  const styles = useStyles();
  return (
    <Txt
      role="heading"
      aria-level={2}
      size="small"
      bold
      tone={overdue ? 'danger' : 'faint'}
      style={styles.heading}
    >
      {label}
    </Txt>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { paddingTop: space.xs, paddingBottom: space.sm },
}));

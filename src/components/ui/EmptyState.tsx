import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';
import { useSpoken } from './useSpoken';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: { label: string; onPress(): void };
  error?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  hint,
  action,
  error,
  children,
}: Props) {
  const styles = useStyles();
  useSpoken(error && title);
  return (
    <View role={error ? 'alert' : undefined} style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} tone={error ? 'danger' : 'faint'} />
      </View>
      <Txt bold centred style={styles.words}>
        {title}
      </Txt>
      {hint ? (
        <Txt size="small" tone="faint" centred style={styles.words}>
          {hint}
        </Txt>
      ) : null}
      {action && (
        <Button
          variant="outline"
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colours, space, radius }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  disc: {
    padding: space.md,
    marginBottom: space.xs,
    borderRadius: radius.round,
    backgroundColor: colours.field,
  },
  words: { maxWidth: 360 },
  action: { marginTop: space.sm },
}));

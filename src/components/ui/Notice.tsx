import { View } from 'react-native';
import { makeStyles, tonesOf, useLook, type ColourName } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';
import { useSpoken } from './useSpoken';

interface Props {
  message: string;
  detail?: string;
  tone?: ColourName;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** A tinted line within a screen. With the `danger` tone it is announced as an alert. */
export function Notice({
  message,
  detail,
  tone = 'faint',
  icon,
  action,
}: Props) {
  const look = useLook();
  const styles = useStyles();
  const tones = tonesOf(look.colours[tone], look);
  const urgent = tone === 'danger';
  useSpoken((urgent || tone === 'warning') && message);
  return (
    <View
      role={urgent ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones.wash }]}
    >
      <Icon
        name={icon ?? (urgent ? 'alert-circle-outline' : 'information-outline')}
        size={20}
        colour={tones.text}
      />
      <View style={styles.words}>
        <Txt size="small" bold={Boolean(detail)}>
          {message}
        </Txt>
        {detail ? (
          <Txt size="small" tone="secondary">
            {detail}
          </Txt>
        ) : null}
      </View>
      {action && (
        <Button
          variant="text"
          tone="text"
          label={action.label}
          onPress={() => action.onPress()}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.gap,
    borderRadius: radius.control,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: 10 },
}));

import { View } from 'react-native';
import { makeStyles, type ColourName } from '../../theme';
import { Icon, Tap, Txt, type IconName } from '../ui';

interface Props {
  icon: IconName;
  tone?: ColourName;
  heading: string;
  what: string;
  who: string;
  onPress(): void;
}

/** A few lines about a resolution or a draft, which open the whole of it. */
export function Digest({
  icon,
  tone = 'faint',
  heading,
  what,
  who,
  onPress,
}: Props) {
  const styles = useStyles();
  return (
    <Tap
      aria-label={`${heading}: ${what}`}
      accessibilityHint={who}
      onPress={onPress}
      style={styles.digest}
    >
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.words}>
        <Txt size="caption" bold tone={tone} numberOfLines={1}>
          {heading}
        </Txt>
        <Txt size="small" numberOfLines={2}>
          {what}
        </Txt>
        {who ? (
          <Txt size="caption" tone="secondary" numberOfLines={1}>
            {who}
          </Txt>
        ) : null}
      </View>
      <Icon name="chevron-right" size={20} tone="faint" />
    </Tap>
  );
}

const useStyles = makeStyles(({ colours, space, radius }) => ({
  digest: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.sm,
    paddingLeft: space.gap,
    paddingRight: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.page,
  },
  words: { flex: 1 },
}));

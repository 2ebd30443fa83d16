import { Text, View } from 'react-native';
import { makeStyles, useLook, type ColourName } from '../../theme';
import { Icon, Tap, Txt, type IconName } from '../ui';

interface Props {
  icon: IconName;
  tone?: ColourName;
  /** What it is: in full for a screen reader, and in a word for the eye. */
  heading: string;
  kind: string;
  what: string;
  who: string;
  /** How many lines `what` may take. */
  lines?: number;
  chevron?: boolean;
  onPress(): void;
}

/** A few lines about a resolution or a draft, which open the whole of it. */
export function Digest({
  icon,
  tone = 'faint',
  heading,
  kind,
  what,
  who,
  lines = 1,
  chevron,
  onPress,
}: Props) {
  const styles = useStyles();
  const { colours } = useLook();
  return (
    <Tap
      aria-label={`${heading}: ${what}`}
      accessibilityHint={who}
      onPress={onPress}
      style={styles.digest}
    >
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.words}>
        <Txt size="small" numberOfLines={lines}>
          {what}
        </Txt>
        <Txt size="caption" tone="secondary" numberOfLines={1}>
          <Text style={[styles.kind, { color: colours[tone] }]}>{kind}</Text>
          {who && ` · ${who}`}
        </Txt>
      </View>
      {chevron && <Icon name="chevron-right" size={20} tone="faint" />}
    </Tap>
  );
}

const useStyles = makeStyles(({ colours, space, radius, target }) => ({
  digest: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.page,
  },
  words: { flex: 1 },
  kind: { fontWeight: '600' },
}));

import { View } from 'react-native';
import { makeStyles, tonesOf, useLook, type ColourName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  label: string;
  tone?: ColourName;
  icon?: IconName;
}

/** A small tinted label, such as a status. It is not a control. */
export function Tag({ label, tone = 'faint', icon }: Props) {
  const look = useLook();
  const styles = useStyles();
  const { text, wash } = tonesOf(look.colours[tone], look);
  return (
    <View style={[styles.tag, { backgroundColor: wash }]}>
      {icon && <Icon name={icon} size={14} colour={text} />}
      <Txt size="caption" bold style={[styles.label, { color: text }]}>
        {label}
      </Txt>
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
}));

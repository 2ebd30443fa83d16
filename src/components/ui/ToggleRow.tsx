import { View } from 'react-native';
import { makeStyles } from '../../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so the track is only drawn: a real one would be a second, smaller control. */
export function ToggleRow({ value, onChange, ...row }: Props) {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  track: {
    width: 48,
    height: 28,
    paddingHorizontal: 3,
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colours.faint,
    backgroundColor: colours.field,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 1,
    borderColor: colours.brand,
    backgroundColor: colours.brand,
  },
  thumb: {
    width: 16,
    height: 16,
    borderRadius: radius.round,
    backgroundColor: colours.faint,
  },
  thumbOn: { width: 22, height: 22, backgroundColor: colours.onBrand },
}));

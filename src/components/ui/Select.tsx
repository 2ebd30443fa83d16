import { Picker } from '@react-native-picker/picker';
import { Platform, View } from 'react-native';
import { makeStyles, useLook } from '../../theme';
import { atTextScale } from './textScale';
import { Txt } from './Txt';

interface Props<Value extends string> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange(value: Value): void;
}

/** The system's picker: a menu on Android and in a browser, a short wheel on iOS. */
export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  const { colours } = useLook();
  return (
    <View style={styles.select}>
      <Txt size="small" bold>
        {label}
      </Txt>
      <View style={styles.box}>
        <Picker
          aria-label={label}
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={chosen => onChange(chosen)}
          dropdownIconColor={colours.secondary}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {options.map(option => (
            // Android would colour the rows by the theme that the app was started in.
            <Picker.Item key={option.value} {...option} style={styles.option} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours, space, radius, type }) => ({
  select: { gap: space.sm },
  box: {
    paddingHorizontal: Platform.OS === 'web' ? space.sm : 0,
    borderRadius: radius.control,
    backgroundColor: colours.field,
    overflow: 'hidden',
  },
  picker: {
    minHeight: 48,
    borderWidth: 0,
    ...atTextScale({ fontSize: type.body.fontSize }, 2),
    color: colours.text,
    backgroundColor: colours.field,
  },
  option: { color: colours.text, backgroundColor: colours.field },
  wheel: { height: 132, fontSize: type.body.fontSize, color: colours.text },
}));

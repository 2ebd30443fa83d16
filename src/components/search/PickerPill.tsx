import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { makeStyles } from '../../theme';
import { Button, Select, Sheet } from '../ui';
import { FilterPill } from './FilterPill';

interface Props<Value extends string> {
  name: string;
  /** The words for having chosen nothing. */
  any: string;
  value: Value | undefined;
  options: readonly { value: Value; label: string }[];
  onChange(value: Value | undefined): void;
}

/** A pill over the system's picker: its menu on Android and in a browser, its wheel in a sheet on iOS. */
export function PickerPill<Value extends string>({
  name,
  any,
  value,
  options,
  onChange,
}: Props<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const [focused, setFocused] = useState(false);
  const chosen = options.find(option => option.value === value)?.label;
  const all = [{ value: '' as const, label: any }, ...options];
  const choose = (next: Value | '') => onChange(next || undefined);

  if (Platform.OS === 'ios') {
    const close = () => setOpen(false);
    return (
      <>
        <FilterPill name={name} chosen={chosen} onPress={() => setOpen(true)} />
        <Sheet
          visible={open}
          title={t('search.filters')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <Select<Value | ''>
            label={name}
            value={value ?? ''}
            options={all}
            onChange={choose}
          />
        </Sheet>
      </>
    );
  }
  return (
    <View>
      <View aria-hidden>
        <FilterPill
          name={name}
          chosen={chosen}
          tabIndex={-1}
          style={focused && styles.focused}
        />
      </View>
      <Picker<Value | ''>
        aria-label={name}
        accessibilityLabel={name}
        mode="dropdown"
        selectedValue={value ?? ''}
        onValueChange={choose}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.unseen]}
      >
        {all.map(option => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  unseen: {
    width: '100%',
    height: '100%',
    opacity: 0,
    color: colours.text,
    backgroundColor: colours.card,
  },
  focused: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
    outlineColor: colours.brand,
  },
}));

import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { dayOf, startOf } from '../../domain/due';
import { useLanguage } from '../../i18n';
import { useLook } from '../../theme';
import { Button, Pill, Sheet } from '../ui';
import type { DateFieldProps } from './dateFieldProps';

/** A pill that opens the system's calendar: a dialog on Android, and inline in a sheet on iOS. */
export function DateField({
  label,
  caption,
  value,
  min,
  max,
  onChange,
}: DateFieldProps) {
  const { t } = useTranslation();
  const { colours, scheme } = useLook();
  const language = useLanguage();
  // The iOS calendar also reports a turn of its month wheel, so the date is confirmed by Done.
  const [browsed, setBrowsed] = useState<Date>();
  const range = {
    minimumDate: min ? startOf(min) : undefined,
    maximumDate: max ? startOf(max) : undefined,
  };

  function open() {
    const wanted = value ?? dayOf(new Date());
    const first = startOf(
      min && wanted < min ? min : max && wanted > max ? max : wanted,
    );
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...range,
        mode: 'date',
        value: first,
        onValueChange: (_, date) => onChange(dayOf(date)),
      });
    } else {
      setBrowsed(first);
    }
  }

  function confirm(date: Date) {
    setBrowsed(undefined);
    onChange(dayOf(date));
  }

  return (
    <>
      <Pill
        icon="calendar"
        iconOnly={!caption}
        label={caption ?? label}
        aria-label={label}
        onPress={open}
      />
      {browsed && (
        <Sheet
          title={label}
          onClose={() => setBrowsed(undefined)}
          footer={
            <Button label={t('common.done')} onPress={() => confirm(browsed)} />
          }
        >
          <DateTimePicker
            {...range}
            mode="date"
            display="inline"
            value={browsed}
            locale={language}
            themeVariant={scheme}
            accentColor={colours.brand}
            onValueChange={(_, date) => setBrowsed(date)}
          />
        </Sheet>
      )}
    </>
  );
}

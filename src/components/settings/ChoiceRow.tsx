import { useState } from 'react';
import { View } from 'react-native';
import { ListRow, Sheet, type IconName } from '../ui';

interface Props<Value extends string> {
  title: string;
  icon: IconName;
  value: Value;
  /** The words for each value, in the order shown. */
  labels: Record<Value, string>;
  onChange(value: Value): void;
}

/** Shows the current choice, and opens the others in a sheet. */
export function ChoiceRow<Value extends string>({
  title,
  icon,
  value,
  labels,
  onChange,
}: Props<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        chevron
        icon={icon}
        title={title}
        value={labels[value]}
        onPress={() => setOpen(true)}
      />
      <Sheet flush visible={open} title={title} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          {(Object.keys(labels) as Value[]).map(option => (
            <ListRow
              key={option}
              role="radio"
              title={labels[option]}
              selected={option === value}
              onPress={() => {
                setOpen(false);
                onChange(option);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

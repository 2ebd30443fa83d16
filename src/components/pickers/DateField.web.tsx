import { useEffect, useRef, useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { useLook } from '../../theme';
import { Pill } from '../ui';
import type { DateFieldProps } from './dateFieldProps';

/** The browser's own date input, unseen, over the pill that stands for it. */
export function DateField({
  label,
  caption,
  value,
  min,
  max = '9999-12-31',
  onChange,
}: DateFieldProps) {
  const { scheme } = useLook();
  const input = useRef<HTMLInputElement>(null);
  const [focused, setFocused] = useState(false);
  // Left uncontrolled, so that a half-typed date is not snatched away.
  useEffect(() => {
    input.current!.value = value ?? '';
  }, [value]);
  return (
    <View>
      <View aria-hidden>
        <Pill
          icon="calendar"
          iconOnly={!caption}
          label={caption ?? label}
          tabIndex={-1}
          selected={focused}
        />
      </View>
      <input
        ref={input}
        type="date"
        aria-label={label}
        min={min}
        max={max}
        style={{ ...COVER, colorScheme: scheme }}
        onClick={event => event.currentTarget.showPicker()}
        onFocus={event => setFocused(event.target.matches(':focus-visible'))}
        onBlur={() => setFocused(false)}
        onChange={({ target }) =>
          target.value && target.validity.valid && onChange(target.value)
        }
      />
    </View>
  );
}

const COVER: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

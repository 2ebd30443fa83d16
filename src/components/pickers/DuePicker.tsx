import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayOf, startOf } from '../../domain/due';
import { dueChoices } from '../../domain/resolutions/dueChoices';
import { useNow } from '../../hooks/useNow';
import { useDates } from '../../i18n';
import { makeStyles, useLook } from '../../theme';
import { Pill, Row, useTextScale } from '../ui';
import { DateField } from './DateField';

interface Props {
  /** `YYYY-MM-DD`. */
  value: string | null;
  onChange(value: string | null): void;
}

const MOST_CHIPS = 3;
/** With its gap, at the usual size of text. */
const CHIP_WIDTH = 90;

/** As many chips as fit one line, and the calendar. Pressing the chosen date again clears it. */
export function DuePicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { target } = useLook();
  const dates = useDates();
  const now = useNow();
  const [width, setWidth] = useState(Infinity);
  const fitting = Math.floor((width - target) / CHIP_WIDTH / useTextScale());
  const room = Math.max(1, Math.min(MOST_CHIPS, fitting));

  function labelOf(day: string, place: number) {
    const count = differenceInCalendarDays(startOf(day), now);
    if (count === 1) {
      return t('common.tomorrow');
    }
    return place === MOST_CHIPS - 1 && day !== value
      ? t('pickers.inDays', { count })
      : dates.weekday(day);
  }

  return (
    <Row
      wrap
      role="group"
      aria-label={t('pickers.dueDate')}
      // A hidden screen reports no width.
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(layout.width || width)
      }
    >
      {dueChoices(now, value, room).map((day, place) => (
        <Pill
          key={day}
          label={labelOf(day, place)}
          selected={day === value}
          style={styles.chip}
          onPress={() => onChange(day === value ? null : day)}
        />
      ))}
      <DateField
        label={t('pickers.chooseDate')}
        value={value}
        min={dayOf(now)}
        onChange={onChange}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  chip: { paddingHorizontal: space.gap - 2 },
}));

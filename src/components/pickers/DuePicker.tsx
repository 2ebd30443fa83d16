import { addDays } from 'date-fns/addDays';
import { nextFriday } from 'date-fns/nextFriday';
import { useTranslation } from 'react-i18next';
import { dayOf } from '../../domain/due';
import { dueDayOf } from '../../domain/templates/deadline';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useDates } from '../../i18n';
import { Pill, PillRow } from '../ui';
import { DateField } from './DateField';

interface Props {
  /** `YYYY-MM-DD`. */
  value: string | null;
  onChange(value: string | null): void;
}

const LATER_DAYS = 10;

/** Pressing the chosen date again clears it. */
export function DuePicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const dates = useDates();
  const now = useWorkspace().now();
  const tomorrow = addDays(now, 1);
  const friday = dayOf(nextFriday(tomorrow));
  const later = dueDayOf({ unit: 'calendarDays', days: LATER_DAYS }, now)!;
  // A day from the calendar or a template takes Friday's place, so that the chips keep to one line.
  const named =
    value && value !== dayOf(tomorrow) && value !== later ? value : friday;
  const chips = new Map([
    [dayOf(tomorrow), t('common.tomorrow')],
    [named, dates.weekday(named)],
    [
      later,
      value === later
        ? dates.weekday(later)
        : t('pickers.inDays', { count: LATER_DAYS }),
    ],
  ]);
  return (
    <PillRow role="group" aria-label={t('pickers.dueDate')}>
      {[...chips].map(([day, label]) => (
        <Pill
          key={day}
          label={label}
          selected={day === value}
          onPress={() => onChange(day === value ? null : day)}
        />
      ))}
      <DateField
        label={t('pickers.chooseDate')}
        value={value}
        min={dayOf(now)}
        onChange={onChange}
      />
    </PillRow>
  );
}

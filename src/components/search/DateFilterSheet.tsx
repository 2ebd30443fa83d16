import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PRESETS,
  type DateKind,
  type DateRange,
} from '../../domain/search/criteria';
import { useDates } from '../../i18n';
import { DateField } from '../pickers/DateField';
import { Button, Pill, PillRow, Section, Sheet } from '../ui';

interface Props {
  value: DateRange | undefined;
  onChange(dates: DateRange | undefined): void;
  onClose(): void;
}

const KINDS = ['received', 'due'] as const;

export function DateFilterSheet({ value, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const { day } = useDates();
  const [field, setField] = useState<DateKind>(value?.field ?? 'received');
  const { preset, from, to } = value ?? {};

  function chooseKind(next: DateKind) {
    setField(next);
    const stillHolds = value && (!preset || PRESETS[next].includes(preset));
    onChange(stillHolds ? { ...value, field: next } : undefined);
  }

  const finishWith = (dates: DateRange | undefined) => () => {
    onChange(dates);
    onClose();
  };

  return (
    <Sheet
      title={t('search.filter.dates')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <PillRow role="radiogroup" aria-label={t('search.filter.dates')}>
        {KINDS.map(kind => (
          <Pill
            key={kind}
            role="radio"
            icon={kind === 'due' ? 'calendar-clock' : 'inbox-arrow-down'}
            label={t(`search.dates.${kind}`)}
            selected={kind === field}
            onPress={() => chooseKind(kind)}
          />
        ))}
      </PillRow>
      <Section title={t('search.dates.period')}>
        <PillRow>
          <Pill
            label={t('search.filter.anyDate')}
            selected={!value}
            onPress={finishWith(undefined)}
          />
          {PRESETS[field].map(each => (
            <Pill
              key={each}
              label={t(`search.dates.${each}`)}
              selected={each === preset}
              onPress={finishWith({ field, preset: each })}
            />
          ))}
        </PillRow>
      </Section>
      <Section title={t('search.dates.calendar')}>
        <PillRow>
          <DateField
            label={t('search.dates.from')}
            caption={
              from
                ? t('search.dates.since', { day: day(from) })
                : t('search.dates.from')
            }
            value={from ?? null}
            onChange={first =>
              onChange({
                field,
                from: first,
                to: to && to >= first ? to : undefined,
              })
            }
          />
          <DateField
            label={t('search.dates.to')}
            caption={
              to
                ? t('search.dates.until', { day: day(to) })
                : t('search.dates.to')
            }
            value={to ?? null}
            min={from}
            onChange={last => onChange({ field, from, to: last })}
          />
        </PillRow>
      </Section>
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import { DEADLINE_DAYS, type Deadline } from '../../domain/records/template';
import { makeStyles } from '../../theme';
import { Field, IconButton, Pill, PillRow, Row } from '../ui';

interface Props {
  value: Deadline | null;
  onChange(value: Deadline | null): void;
}

const UNITS = ['none', 'workingDays', 'calendarDays', 'documentDue'] as const;
const USUAL_DAYS = 3;

export function DeadlinePicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const counted = value && 'days' in value ? value : undefined;
  const days = counted?.days ?? USUAL_DAYS;
  const setDays = (wanted: number) =>
    counted &&
    onChange({
      ...counted,
      days: Math.min(Math.max(wanted, 0), DEADLINE_DAYS),
    });
  return (
    <>
      <PillRow role="radiogroup" aria-label={t('templates.deadline.title')}>
        {UNITS.map(unit => (
          <Pill
            key={unit}
            role="radio"
            label={t(`templates.deadline.${unit}`)}
            selected={unit === (value?.unit ?? 'none')}
            onPress={() =>
              onChange(
                unit === 'none'
                  ? null
                  : unit === 'documentDue'
                    ? { unit }
                    : { unit, days },
              )
            }
          />
        ))}
      </PillRow>
      {counted && (
        <Row>
          <IconButton
            variant="round"
            icon="minus"
            label={t('templates.deadline.fewer')}
            onPress={() => setDays(days - 1)}
          />
          <Field
            label={t('templates.deadline.days')}
            caption={null}
            inputMode="numeric"
            selectTextOnFocus
            value={String(days)}
            onChangeText={text => setDays(Number(text.replace(/\D/g, '')))}
            style={styles.days}
          />
          <IconButton
            variant="round"
            icon="plus"
            label={t('templates.deadline.more')}
            onPress={() => setDays(days + 1)}
          />
        </Row>
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({
  days: { width: 88, flexBasis: 88, textAlign: 'center' },
}));

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNames, useRankedContacts } from '../../hooks/useContacts';
import { makeStyles } from '../../theme';
import { Pill, PillRow, Row, Txt } from '../ui';
import { ExecutorSheet } from './ExecutorSheet';

interface Props {
  /** The first is the responsible one. */
  value: readonly string[];
  onChange(value: string[]): void;
  error?: string | null;
  /** One line that scrolls sideways. */
  scroll?: boolean;
}

const OFFERED = 3;

export function ExecutorPicker({ value, onChange, error, scroll }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const contacts = useRankedContacts();
  const names = useNames();
  const [choosing, setChoosing] = useState(false);
  const usual = contacts.slice(0, OFFERED).map(contact => contact.id);
  const others = value.filter(id => !usual.includes(id));
  // Someone chosen from further down takes the place of the last offer, so that the row stays short.
  const shown = new Set([
    ...usual.filter(
      (id, place) =>
        value.includes(id) || others.length === 0 || place < OFFERED - 1,
    ),
    ...others,
  ]);
  const toggle = (id: string) =>
    onChange(
      value.includes(id) ? value.filter(other => other !== id) : [...value, id],
    );
  // In one line, someone chosen from further down would be out of sight at its end.
  const order = scroll ? new Set([...others, ...shown]) : shown;
  const chips = [...order].map(id => (
    <Pill
      key={id}
      label={names([id])}
      icon={id === value[0] ? 'star' : undefined}
      accessibilityHint={id === value[0] ? t('pickers.responsible') : undefined}
      selected={value.includes(id)}
      style={!scroll && styles.chip}
      onPress={() => toggle(id)}
    />
  ));
  const add = (
    <Pill
      iconOnly
      icon="account-plus-outline"
      label={t('pickers.addExecutor')}
      onPress={() => setChoosing(true)}
    />
  );
  const group = {
    role: 'group',
    'aria-label': t('pickers.executors'),
  } as const;
  return (
    <>
      {scroll ? (
        <Row {...group}>
          <View style={styles.line}>
            <PillRow scroll>{chips}</PillRow>
          </View>
          {add}
        </Row>
      ) : (
        <PillRow {...group}>
          {chips}
          {add}
        </PillRow>
      )}
      {error ? (
        <Txt role="alert" size="small" tone="danger">
          {error}
        </Txt>
      ) : null}
      {choosing && (
        <ExecutorSheet
          contacts={contacts}
          value={value}
          onToggle={toggle}
          onLead={id => onChange([id, ...value.filter(other => other !== id)])}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({
  line: { flexShrink: 1 },
  chip: { flexShrink: 1 },
}));

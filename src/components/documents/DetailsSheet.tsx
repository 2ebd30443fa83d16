import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { useFolderName } from '../../hooks/useFolders';
import { useRecord } from '../../hooks/useRecords';
import { useDates } from '../../i18n';
import { makeStyles } from '../../theme';
import { PurposeChip, Row, Section, Sheet, Txt, useTextScale } from '../ui';
import { useActionsHost } from './actionsHost';
import { Aside } from './Aside';
import { DueLabel, useDue } from './DueLabel';
import { History } from './History';
import { LARGE_TEXT } from './looks';

const KB = 1024;
const MB = KB * KB;
/** Holds the longest name in either language, at the usual size of text. */
const NAME_WIDTH = 96;

export function DetailsSheet({ opened }: { opened: Doc }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const { dismiss } = useActionsHost();
  const document = useRecord('document', opened.id) ?? opened;
  const due = useDue(document);
  const { pages, size, dueAt } = document;

  const file = [
    pages && t('documents.details.pages', { count: pages }),
    size &&
      (size < MB
        ? t('documents.details.kilobytes', { size: Math.ceil(size / KB) })
        : t('documents.details.megabytes', {
            size: Math.round((size / MB) * 10) / 10,
          })),
  ];
  // Large names would break inside a word in a narrow column.
  const scale = useTextScale();
  const stacked = scale > LARGE_TEXT;
  const facts = [
    ['number', document.number],
    ['sender', document.sender],
    ['due', dueAt && dates.dayAndTime(dueAt)],
    ['folder', useFolderName()(document.folderId)],
    ['file', file.filter(Boolean).join(' · ')],
  ] as const;

  return (
    <Sheet title={t('documents.menu.details')} onClose={dismiss}>
      <View style={styles.group}>
        <Row wrap>
          <PurposeChip purpose={document.purpose} />
          {due && <DueLabel due={due} />}
        </Row>
        <Txt selectable bold>
          {document.title}
        </Txt>
      </View>
      <View style={styles.group}>
        {facts.map(([name, value]) =>
          value ? (
            <Row key={name} style={stacked ? styles.stacked : styles.fact}>
              <Txt
                size="small"
                tone="faint"
                style={!stacked && { width: NAME_WIDTH * scale }}
              >
                {t(`documents.details.${name}`)}
              </Txt>
              <Txt selectable size="small" style={!stacked && styles.value}>
                {value}
              </Txt>
            </Row>
          ) : null,
        )}
      </View>
      {document.note ? (
        <Section title={t('documents.viewer.noteFrom')}>
          <Aside>{document.note}</Aside>
        </Section>
      ) : null}
      <Section title={t('documents.details.history')}>
        <History document={document} />
      </Section>
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  group: { gap: space.sm },
  fact: { alignItems: 'flex-start' },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  value: { flex: 1 },
}));

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { instructionSchema } from '../../domain/records/resolution';
import { useDates } from '../../i18n';
import type { Entry } from '../../repositories/outboxFile';
import { canUndo, hasFailed } from '../../sync/entries';
import { makeStyles, useLook } from '../../theme';
import { InkAndVoice } from '../resolutions/InkAndVoice';
import { Button, Card, Row, Tag, Txt } from '../ui';
import { whatOf, whyOf, wordsOf, type Wait } from './describeEntry';

interface Props {
  entry: Entry;
  wait: Wait;
  onUndo(entry: Entry): void;
  onRetry(entry: Entry): void;
  onDiscard(entry: Entry): void;
}

/** One unsent action: what it is, why it waits, and what can be done about it. */
export const WaitingCard = memo(
  ({ entry, wait, onUndo, onRetry, onDiscard }: Props) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { colours } = useLook();
    const dates = useDates();
    const failed = hasFailed(entry);
    const kind = whatOf(entry, t);
    const what = entry.about ? `${kind}, ${entry.about}` : kind;
    const words = wordsOf(entry);
    // A failed resolution may never show anywhere else.
    const instruction =
      failed && instructionSchema.safeParse(entry.payload).data;
    const waitingEdge = entry.problem ? colours.warning : colours.faint;
    return (
      <Card edge={failed ? colours.danger : waitingEdge} style={styles.card}>
        <Row spread wrap>
          <Tag label={kind} />
          <Txt size="caption" tone="faint">
            {dates.dayAndTime(entry.at)}
          </Txt>
        </Row>
        {entry.about ? (
          <Txt bold numberOfLines={2}>
            {entry.about}
          </Txt>
        ) : null}
        {words ? (
          <Txt
            size="small"
            tone="secondary"
            selectable
            numberOfLines={failed ? undefined : 2}
          >
            {words}
          </Txt>
        ) : null}
        {instruction && <InkAndVoice record={instruction} />}
        {entry.resent && (
          <Txt size="caption" tone="faint">
            {t('sync.waiting.resent')}
          </Txt>
        )}
        <Row wrap style={styles.footer}>
          <Txt
            size="small"
            tone={failed ? 'danger' : 'faint'}
            style={styles.why}
          >
            {whyOf(entry, wait, t)}
          </Txt>
          {canUndo(entry) && !failed && (
            <Button
              variant="text"
              label={t('common.undo')}
              aria-label={t('sync.waiting.undo', { what })}
              onPress={() => onUndo(entry)}
            />
          )}
          {failed && (
            <Row>
              <Button
                variant="text"
                tone="danger"
                label={t('sync.waiting.discard')}
                aria-label={t('sync.waiting.discardOne', { what })}
                onPress={() => onDiscard(entry)}
              />
              <Button
                variant="text"
                label={t('common.retry')}
                aria-label={t('sync.waiting.retry', { what })}
                onPress={() => onRetry(entry)}
              />
            </Row>
          )}
        </Row>
      </Card>
    );
  },
);

const useStyles = makeStyles(({ colours, space, target }) => ({
  card: { paddingBottom: 0 },
  footer: {
    minHeight: target,
    justifyContent: 'flex-end',
    gap: 0,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  why: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    paddingVertical: space.sm,
  },
}));

import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { holdTaps, unlessHeld } from '../../store/tapGuard';
import { makeStyles, useLook } from '../../theme';
import { DraftLine } from '../resolutions/DraftLine';
import { Card, Icon, PurposeChip, Row, Tap, Txt } from '../ui';
import { Aside } from './Aside';
import { CardFooter } from './CardFooter';
import { DueLabel, useDue } from './DueLabel';
import { Guarded } from './Guarded';
import { useDocumentActions, type Resolve } from './useDocumentActions';

export interface DocumentCardProps {
  document: Doc;
  onOpen(document: Doc): void;
  onLongPress?(document: Doc): void;
  onResolve?: Resolve;
  /** Set only while a selection is being made: a tap then picks the card. */
  checked?: boolean;
  /** It is open in the pane beside the list. */
  current?: boolean;
  /** Fields with search hits marked in them, in place of the plain text. */
  marked?: Partial<Record<'title' | 'number' | 'sender', ReactNode>>;
  /** Where the document is, drawn after the sender. */
  place?: ReactNode;
  /** Text for a recessed line, in place of the assistant's note. */
  snippet?: ReactNode;
}

export function DocumentCard({
  document,
  onOpen,
  onLongPress,
  onResolve,
  checked,
  current,
  marked,
  place,
  snippet,
}: DocumentCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colours } = useLook();
  const actions = useDocumentActions(document, onResolve);
  const due = useDue(document);
  const factsId = useId();
  const { purpose, number, sender, title, status } = document;
  const selecting = checked !== undefined;
  const note = status === 'done' ? undefined : document.note;

  const open = () =>
    unlessHeld(() => {
      if (!selecting) {
        // The viewer's main action may open right where the finger is.
        holdTaps();
      }
      onOpen(document);
    });

  return (
    <Guarded style={styles.grow}>
      <Card
        flush
        edge={colours[purpose]}
        style={[styles.grow, (checked || current) && styles.chosen]}
      >
        <Tap
          // It stays a button: a browser would swap the element under a long press, and lose the touch.
          selected={checked}
          aria-label={title}
          aria-current={current}
          aria-describedby={factsId}
          accessibilityHint={[
            t(`common.purpose.${purpose}`),
            number,
            sender,
            due?.words,
            note,
          ]
            .filter(Boolean)
            .join(', ')}
          style={styles.grow}
          onPress={open}
          onLongPress={onLongPress && (() => onLongPress(document))}
        >
          <View id={factsId} style={styles.body}>
            <Row spread wrap style={styles.facts}>
              <Row wrap style={[styles.facts, styles.shrink]}>
                <PurposeChip purpose={purpose} />
                <Txt size="caption" tone="faint" style={styles.shrink}>
                  {marked?.number ?? number}
                </Txt>
              </Row>
              {due && <DueLabel due={due} />}
            </Row>
            <Row style={styles.subject}>
              {selecting && (
                <Icon
                  name={
                    checked
                      ? 'checkbox-marked-circle'
                      : 'checkbox-blank-circle-outline'
                  }
                  tone={checked ? 'brand' : 'faint'}
                />
              )}
              <View style={styles.words}>
                <Txt bold numberOfLines={3}>
                  {marked?.title ?? title}
                </Txt>
                <Row wrap style={styles.facts}>
                  <Txt
                    size="small"
                    tone="secondary"
                    numberOfLines={2}
                    style={styles.shrink}
                  >
                    {marked?.sender ?? sender}
                  </Txt>
                  {place}
                </Row>
              </View>
            </Row>
            {snippet ? (
              <Aside lines={3}>{snippet}</Aside>
            ) : note ? (
              <Aside icon="message-text-outline" lines={2}>
                {note}
              </Aside>
            ) : null}
            {status !== 'done' && actions.draft && (
              <DraftLine draft={actions.draft} />
            )}
          </View>
        </Tap>
        {/* A list reuses its cards, and a tap on its way to this one must not reach the next. */}
        <CardFooter
          key={document.id}
          document={document}
          actions={selecting ? undefined : actions}
        />
      </Card>
    </Guarded>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  // Cards in one row of a grid end together.
  grow: { flexGrow: 1 },
  chosen: { borderColor: colours.brand },
  body: {
    gap: space.sm,
    paddingTop: space.gap,
    paddingBottom: 10,
    paddingHorizontal: space.md,
  },
  facts: { rowGap: 2 },
  subject: { gap: space.gap },
  words: { flex: 1, gap: 2 },
  shrink: { flexShrink: 1 },
}));

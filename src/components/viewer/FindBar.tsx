import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LONGEST_QUERY } from '../../domain/text/query';
import { useWorkspace } from '../../hooks/useWorkspace';
import { makeStyles } from '../../theme';
import { scannedPages } from '../../usecases/search/scannedPages';
import { IconButton, Txt } from '../ui';
import { InputBox } from '../ui/InputBox';
import type { PageLink } from './PageLink';
import { useReport } from './usePageLink';

interface Props {
  link: PageLink;
  documentId: string;
  /** A search hit's words. They are matched as Search matched them, until they are edited. */
  words: string;
  onClose(): void;
}

const TYPING_PAUSE_MS = 150;

export function FindBar({ link, documentId, words, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const workspace = useWorkspace();
  const [typed, setTyped] = useState<string>();
  const found = useReport(link, documentId, 'found');
  const text = (typed ?? words).trim();
  const as = typed === undefined ? 'words' : 'phrase';

  const [hasScans, setHasScans] = useState(false);
  useEffect(() => {
    void scannedPages(workspace, documentId)
      // The pages that have text of their own can still be searched.
      .catch(() => [])
      .then(scans => {
        link.order(documentId, { type: 'scans', scans });
        setHasScans(true);
      });
  }, [workspace, link, documentId]);

  useEffect(() => {
    const sought = text && hasScans ? ({ text, as } as const) : null;
    const timer = setTimeout(
      () => link.order(documentId, { type: 'find', sought }),
      as === 'words' ? 0 : TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [link, documentId, text, as, hasScans]);
  useEffect(
    () => () => link.order(documentId, { type: 'find', sought: null }),
    [link, documentId],
  );

  const step = (by: 1 | -1) =>
    link.order(documentId, { type: 'findStep', step: by });
  const { index = 0, total = 0, done = false } = found ?? {};
  const tally =
    done && total === 0
      ? t('viewer.find.none')
      : t('viewer.find.tally', { index, total }) + (done ? '' : '…');

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <InputBox
          aria-label={t('viewer.find.field')}
          placeholder={t('viewer.find.field')}
          value={typed ?? words}
          onChangeText={setTyped}
          onSubmitEditing={() => step(1)}
          blurOnSubmit={false}
          maxLength={LONGEST_QUERY}
          autoFocus={!words}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            <Txt
              size="caption"
              tone="faint"
              aria-live="polite"
              style={styles.tally}
            >
              {text ? tally : ''}
            </Txt>
          }
        />
      </View>
      <IconButton
        icon="chevron-up"
        label={t('viewer.find.previous')}
        disabled={total === 0}
        onPress={() => step(-1)}
      />
      <IconButton
        icon="chevron-down"
        label={t('viewer.find.next')}
        disabled={total === 0}
        onPress={() => step(1)}
      />
      <IconButton
        icon="close"
        label={t('viewer.find.close')}
        onPress={() => onClose()}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
    backgroundColor: colours.page,
  },
  field: { flex: 1 },
  tally: { paddingRight: space.sm },
}));

import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Notice, Tap, Txt } from '../ui';
import { GoToPageSheet } from './GoToPageSheet';
import type { PageLink } from './PageLink';
import { useReport } from './usePageLink';

interface Props {
  link: PageLink;
  documentId: string;
  onPageChange?(page: number): void;
}

/** Says which page is in view, to the reader and to the screen, and jumps to another. */
export function PageCounter({ link, documentId, onPageChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [asking, setAsking] = useState(false);
  const position = useReport(link, documentId, 'position');
  const { page = 1, pages = 1, broken } = position ?? {};

  const report = useEffectEvent(() => onPageChange?.(page));
  useEffect(() => report(), [documentId, page]);

  return (
    <>
      {broken && (
        <View style={styles.notice}>
          <Notice tone="danger" message={t('viewer.brokenPage', { page })} />
        </View>
      )}
      {pages > 1 && (
        <Tap
          aria-label={t('viewer.pageOf', { page, pages })}
          accessibilityHint={t('viewer.goToPage')}
          onPress={() => setAsking(true)}
          style={styles.target}
        >
          <Txt size="caption" bold tone="paper" style={styles.counter}>
            {`${page} / ${pages}`}
          </Txt>
        </Tap>
      )}
      {asking && (
        <GoToPageSheet
          pages={pages}
          onGo={wanted =>
            link.order(documentId, { type: 'goTo', page: wanted })
          }
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colours, space, radius, target }) => ({
  target: {
    position: 'absolute',
    bottom: 0,
    right: space.md,
    minHeight: target,
    minWidth: target,
    justifyContent: 'center',
  },
  counter: {
    overflow: 'hidden',
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colours.onPaper,
    opacity: 0.85,
  },
  notice: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: space.md,
  },
}));

import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { MarkedPages } from '../annotations/MarkedPages';
import { FindBar } from './FindBar';
import { PageCounter } from './PageCounter';
import { PageFrame } from './PageFrame';
import { PagesCover } from './PagesCover';
import { usePageLink, useReport } from './usePageLink';

interface Props {
  document: Doc;
  /** Opened and drawn ahead, so that it shows at once when it becomes `document`. */
  next?: Doc;
  /** Where to open the document, counted from 1. */
  page?: number;
  /** A search hit's words, to mark. */
  find?: string | readonly string[];
  finding?: boolean;
  onFindClose?(): void;
  onPageChange?(page: number): void;
  /** Told when the pen or the highlighter is taken up, and when it is put down. */
  onDrawingChange?(drawing: boolean): void;
}

/** A document's pages with their marks and tools. Keep it mounted from one document to the next. */
export function DocumentPages({
  document,
  next,
  page,
  find = '',
  finding,
  onFindClose,
  onPageChange,
  onDrawingChange,
}: Props) {
  const { t } = useTranslation();
  const { id } = document;
  const { link, frame, frameKey, backdrop, file, crashed, reopen, onGone } =
    usePageLink(document, next, page);
  const reported = useReport(link, id, 'stage');
  const stage = crashed
    ? 'failed'
    : (file.size !== undefined && reported) || 'opening';
  const isDrawn = stage === 'drawn';

  const followPage = useEffectEvent(() => {
    if (page && page !== link.state.getState().reports[id]?.position?.page) {
      link.order(id, { type: 'goTo', page });
    }
  });
  useEffect(() => followPage(), [page]);

  const hit = [find].flat().join(' ');
  const [closedHit, setClosedHit] = useState('');
  const words = closedHit === id + hit ? '' : hit;
  const closeFind = () => {
    setClosedHit(id + hit);
    onFindClose?.();
  };
  const isFinding = isDrawn && Boolean(finding || words);

  const findBar = isFinding && (
    <FindBar
      key={`find ${id} ${words}`}
      link={link}
      documentId={id}
      words={words}
      onClose={closeFind}
    />
  );
  const overPages = isDrawn ? (
    <PageCounter link={link} documentId={id} onPageChange={onPageChange} />
  ) : (
    <PagesCover
      key={id}
      file={file}
      stage={stage}
      onPassword={password => link.order(id, { type: 'password', password })}
      onReopen={reopen}
    />
  );
  const scrollBy = (dy: number) =>
    link.order(id, { type: 'nudge', dx: 0, dy: -dy, zoom: 1, x: 0, y: 0 });

  return (
    <MarkedPages
      link={link}
      documentId={id}
      isDrawn={isDrawn}
      above={findBar}
      onDrawingChange={onDrawingChange}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}>
        <PageFrame
          key={frameKey}
          ref={frame}
          label={t('viewer.pages')}
          onMessage={text => link.receive(text)}
          onGone={onGone}
          onScroll={scrollBy}
        />
        {overPages}
      </View>
    </MarkedPages>
  );
}

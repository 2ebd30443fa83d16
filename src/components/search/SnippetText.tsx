import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import type { Snippet } from '../../projections/search/explain';
import { makeStyles } from '../../theme';
import { Marked } from './Marked';

/** Where the words are from, and the words. It goes inside a `Txt`. */
export function SnippetText({ snippet }: { snippet: Snippet }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { source, page, text, spans } = snippet;
  const from = source === 'annotation' && page ? 'annotationOn' : source;
  return (
    <>
      <Text style={styles.source}>{t(`search.source.${from}`, { page })}</Text>
      {' · '}
      <Marked text={text} spans={spans} />
    </>
  );
}

const useStyles = makeStyles(() => ({ source: { fontWeight: '600' } }));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shorten } from '../../domain/characters';
import { makeStyles } from '../../theme';
import type { Results } from '../../usecases/search/createFinder';
import { Notice, Txt } from '../ui';

const LONGEST_QUOTE = 60;

/** How many were found, and what was searched if that is not what was typed. */
export function ResultsHeading({
  typed,
  results,
}: {
  typed: string;
  results: Results;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { documents, assignments, respelled, query } = results;
  const counts = [
    documents > 0 && t('common.documents', { count: documents }),
    assignments > 0 && t('search.assignments', { count: assignments }),
  ].filter(Boolean);
  return (
    <View style={styles.heading}>
      {respelled && (
        <Notice
          icon="auto-fix"
          message={t('search.instead', {
            text: shorten(query.text, LONGEST_QUOTE),
          })}
          detail={t('search.insteadHint', {
            text: shorten(typed.trim(), LONGEST_QUOTE),
          })}
        />
      )}
      <Txt role="status" aria-live="polite" size="small" tone="faint">
        {counts.join(' · ')}
      </Txt>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { gap: space.sm, paddingBottom: space.sm },
}));

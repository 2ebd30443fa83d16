import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ENTITIES } from '../../domain/entities';
import type { Doc } from '../../domain/records/document';
import { useNames } from '../../hooks/useContacts';
import { useSlice } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useDates } from '../../i18n';
import { makeStyles } from '../../theme';
import {
  historyOf,
  type HistoryEntry,
} from '../../usecases/documents/historyOf';
import { Icon, Row, Txt } from '../ui';
import { Aside } from './Aside';
import { RESULT_LOOKS } from './looks';

const LOOKS = {
  ...RESULT_LOOKS,
  received: { icon: 'inbox-arrow-down-outline', tone: 'secondary' },
  opened: { icon: 'eye-outline', tone: 'secondary' },
  drafted: { icon: 'account-edit-outline', tone: 'secondary' },
  marked: { icon: 'marker', tone: 'secondary' },
} as const;

function titleOf({ what, count = 1 }: HistoryEntry, t: TFunction) {
  switch (what) {
    case 'marked':
      return t('documents.details.marked', { count });
    case 'received':
    case 'opened':
    case 'drafted':
      return t(`documents.details.${what}`);
    default:
      return t(`documents.result.${what}`);
  }
}

/** Who did what to a document, and when. */
export function History({ document }: { document: Doc }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const namesOf = useNames();
  const { records } = useWorkspace();
  useSlice(view => ENTITIES.map(entity => view.revision(entity)).join());

  return (
    <View role="list">
      {historyOf(records, document).map((entry, index, all) => (
        <Row key={index} role="listitem" style={styles.entry}>
          <View style={styles.rail}>
            <Icon
              size={20}
              name={LOOKS[entry.what].icon}
              tone={LOOKS[entry.what].tone}
            />
            {index < all.length - 1 && <View style={styles.line} />}
          </View>
          <View style={styles.words}>
            <Txt size="small" bold>
              {titleOf(entry, t)}
            </Txt>
            <Txt size="caption" tone="faint">
              {[entry.by && namesOf([entry.by]), dates.dayAndTime(entry.at)]
                .filter(Boolean)
                .join(' · ')}
            </Txt>
            {entry.words ? <Aside>{entry.words}</Aside> : null}
          </View>
        </Row>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  entry: { alignItems: 'stretch', gap: space.gap },
  rail: { alignItems: 'center' },
  line: {
    flex: 1,
    width: 2,
    marginVertical: space.xs,
    backgroundColor: colours.line,
  },
  words: { flex: 1, gap: 2, paddingBottom: space.gap },
}));

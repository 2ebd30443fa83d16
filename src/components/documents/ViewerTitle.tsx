import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { makeStyles } from '../../theme';
import { Row, Txt, useSpoken } from '../ui';
import { useDue } from './DueLabel';

interface Props {
  document: Doc;
  /** The documents of the run. */
  ids: readonly string[];
}

export function ViewerTitle({ document, ids }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const due = useDue(document);
  const at = ids.indexOf(document.id) + 1;
  useSpoken(`${document.number}, ${document.title}`);
  return (
    <View aria-live="polite">
      <Row style={styles.line}>
        <Txt
          role="heading"
          bold
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.number}
        >
          {document.number}
        </Txt>
        {ids.length > 1 && (
          <Txt
            size="caption"
            tone="faint"
            maxFontSizeMultiplier={1.5}
            style={styles.position}
          >
            {t('documents.viewer.position', { at, count: ids.length })}
          </Txt>
        )}
      </Row>
      <Txt
        size="caption"
        tone="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
      >
        {due?.overdue && (
          <Txt size="caption" bold tone="danger" maxFontSizeMultiplier={1.5}>
            {`${due.words} · `}
          </Txt>
        )}
        {document.title}
      </Txt>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  line: { alignItems: 'baseline' },
  position: { flexShrink: 0 },
  number: { flexShrink: 1 },
}));

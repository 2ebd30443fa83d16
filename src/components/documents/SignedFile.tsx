import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { makeStyles } from '../../theme';
import type { FileCheck } from '../../usecases/documents/checkFile';
import { Icon, Row, Txt } from '../ui';

interface Props {
  document: Doc;
  /** Absent while the file is being hashed. */
  check?: FileCheck;
}

/** One line of a sign confirmation: a document and the hash of its bytes on this device. */
export function SignedFile({ document, check }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.file}>
      <Txt size="small" bold>
        {`${document.number} · ${document.title}`}
      </Txt>
      <Row style={styles.verdict}>
        <Icon
          size={16}
          name={
            !check
              ? 'timer-sand'
              : check.fault
                ? 'alert-circle-outline'
                : 'shield-check-outline'
          }
          tone={!check ? 'faint' : check.fault ? 'danger' : 'brand'}
        />
        <Txt
          size="caption"
          role={check?.fault && 'alert'}
          tone={check?.fault ? 'danger' : 'faint'}
          style={styles.words}
        >
          {!check
            ? t('documents.sign.checking')
            : check.fault
              ? t(`documents.report.reason.${check.fault}`)
              : t('documents.sign.hash')}
        </Txt>
      </Row>
      {check?.hash && (
        <Txt selectable size="caption" tone="secondary" style={styles.hash}>
          {check.hash}
        </Txt>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  file: { gap: space.xs, padding: space.gap },
  verdict: { gap: space.xs },
  words: { flexShrink: 1 },
  hash: {
    letterSpacing: -0.2,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
}));

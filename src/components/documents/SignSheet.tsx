import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { useSession, useSessionState } from '../../hooks/useSession';
import { useWorkspace } from '../../hooks/useWorkspace';
import { holdTapsDuring } from '../../store/tapGuard';
import { makeStyles } from '../../theme';
import { sortOut } from '../../usecases/documents/batch';
import {
  signDocuments,
  signingObjection,
} from '../../usecases/documents/signDocuments';
import type { Proof } from '../../usecases/session/Session';
import { openSigner } from '../../usecases/session/openSigner';
import { PinConfirm } from '../auth/PinConfirm';
import {
  Icon,
  Notice,
  Row,
  Section,
  Sheet,
  Txt,
  useTextScale,
  useToast,
} from '../ui';
import { useActionsHost } from './actionsHost';
import { describeFailure } from './describeFailure';
import { LeftOutList } from './LeftOutList';
import { ReportSheet } from './ReportSheet';
import { sayDone } from './sayDone';
import { SignedFile } from './SignedFile';
import { useFileChecks } from './useFileChecks';

/** In a lower window the PIN scrolls with the rest, since the keypad would push a fixed one out of sight. */
const ROOM_FOR_KEYPAD = 760;

interface Props {
  documents: readonly Doc[];
  onDone?(): void;
}

/** Shows what will be signed and by whom. One PIN or face signs it all. */
export function SignSheet({ documents, onDone }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const workspace = useWorkspace();
  const session = useSession();
  const certificate = useSessionState('certificate');
  const toast = useToast();
  const { present, dismiss, latestUndo } = useActionsHost();
  const [{ taken, leftOut }] = useState(() =>
    sortOut(workspace, documents, signingObjection),
  );
  const cramped =
    useWindowDimensions().height < ROOM_FOR_KEYPAD * useTextScale();
  const checks = useFileChecks(taken);
  const [progress, setProgress] = useState<number>();
  const [failure, setFailure] = useState<string>();
  const checking = taken.some(({ id }) => !checks[id]);
  const sound = taken.filter(({ id }) => !checks[id]?.fault);

  async function sign(proof: Proof) {
    setFailure(undefined);
    try {
      const signer = await openSigner(session, proof);
      if (!signer) {
        return setFailure(t('documents.sign.noCertificate'));
      }
      // A file that arrives after the check was never shown with its hash, so it is not signed.
      const report = await holdTapsDuring(() =>
        signDocuments(workspace, sound, signer, setProgress),
      );
      const unsigned = [
        ...report.leftOut,
        ...taken.flatMap(document => {
          const reason = checks[document.id]?.fault;
          return reason ? { document, reason } : [];
        }),
        ...leftOut,
      ];
      const message = sayDone(t('documents.result.signed'), report.done, t);
      latestUndo.current = undefined;
      onDone?.();
      if (unsigned.length > 0) {
        const whole = { ...report, leftOut: unsigned };
        present(<ReportSheet report={whole} message={message} />);
      } else {
        dismiss();
        toast(message);
      }
    } catch (error) {
      setFailure(describeFailure(error, t));
    } finally {
      setProgress(undefined);
    }
  }

  const confirm = certificate && sound.length > 0 && (
    <>
      {failure && <Notice tone="danger" message={failure} />}
      {progress !== undefined && sound.length > 1 && (
        <Txt size="small" tone="secondary">
          {t('documents.sign.signing', {
            at: progress + 1,
            count: sound.length,
          })}
        </Txt>
      )}
      <PinConfirm
        confirmLabel={t('documents.action.sign')}
        caption={t('documents.sign.final')}
        disabled={checking}
        onConfirmed={sign}
      />
    </>
  );

  return (
    <Sheet
      title={
        documents.length === 1 || sound.length === 0
          ? t('documents.sign.single')
          : t('documents.sign.title', { count: sound.length })
      }
      onClose={progress === undefined ? dismiss : () => {}}
      footer={!cramped && confirm}
    >
      {certificate ? (
        <Row style={styles.holder}>
          <Icon name="certificate-outline" size={32} tone="sign" />
          <View style={styles.words}>
            <Txt size="caption" tone="faint">
              {t('documents.sign.holder')}
            </Txt>
            <Txt bold>{certificate.holder}</Txt>
            <Txt size="caption" tone="faint">
              {t('documents.sign.serial', { serial: certificate.serial })}
            </Txt>
          </View>
        </Row>
      ) : (
        <Notice
          tone="danger"
          message={t('documents.sign.noCertificate')}
          detail={t('documents.sign.noCertificateHint')}
        />
      )}
      {taken.length > 0 && (
        <Section rows>
          {taken.map(document => (
            <SignedFile
              key={document.id}
              document={document}
              check={checks[document.id]}
            />
          ))}
        </Section>
      )}
      {leftOut.length > 0 && (
        <LeftOutList title={t('documents.sign.leftOut')} leftOut={leftOut} />
      )}
      {cramped && confirm}
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  holder: { gap: space.gap },
  words: { flex: 1 },
}));

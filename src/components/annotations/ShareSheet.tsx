import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import { useWorkspace } from '../../hooks/useWorkspace';
import { shareFile } from '../../services/shareFile';
import type { SharedContent } from '../../services/sharedContent';
import {
  LARGEST_COPY_MB,
  makeAnnotatedCopy,
  type NoCopy,
} from '../../usecases/annotations/makeAnnotatedCopy';
import { originalOf } from '../../usecases/annotations/originalOf';
import { Button, Notice, Sheet, Txt } from '../ui';
import { useSheetWork } from './useSheetWork';

interface Props {
  document: Doc;
  onClose(): void;
}

/** Offers a copy with the marks drawn in, or says why there is none and offers the original. */
export function ShareSheet({ document, onClose }: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [copy, setCopy] = useState<Uint8Array | NoCopy>();
  const { busy, failure, run } = useSheetWork();

  const prepare = useEffectEvent(() =>
    makeAnnotatedCopy(workspace, document, t('viewer.share.audioNote')),
  );
  useEffect(() => {
    prepare().then(setCopy, () => setCopy('unreadable'));
  }, []);

  const name = `${document.number} ${document.title}`;
  const share = (content: SharedContent, as: string) =>
    run(
      () => shareFile(content, `${as}.pdf`, 'application/pdf').then(onClose),
      t('viewer.share.failed'),
    );
  const refusal = typeof copy === 'string' ? copy : undefined;

  return (
    <Sheet title={t('viewer.share.title')} onClose={onClose}>
      {failure && <Notice tone="danger" message={failure} />}
      {refusal ? (
        <Notice
          message={t(`viewer.share.refused.${refusal}`, {
            megabytes: LARGEST_COPY_MB,
          })}
        />
      ) : (
        <>
          <Txt size="small" tone="secondary">
            {t('viewer.share.copyHint')}
          </Txt>
          <Button
            icon="share-variant"
            label={t('viewer.share.copy')}
            busy={busy || !copy}
            disabled={!copy}
            onPress={() =>
              typeof copy === 'object' &&
              share(copy, t('viewer.share.copyName', { name }))
            }
          />
        </>
      )}
      {refusal !== 'fileMissing' && (
        <Button
          variant={refusal ? 'primary' : 'outline'}
          label={t('viewer.share.original')}
          disabled={busy}
          onPress={() => share(originalOf(workspace, document), name)}
        />
      )}
    </Sheet>
  );
}

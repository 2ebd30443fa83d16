import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stroke } from '../../domain/ink/stroke';
import type { Figure } from '../../domain/marks/geometry';
import { useWorkspace } from '../../hooks/useWorkspace';
import { saveSignature } from '../../usecases/annotations/signatureImage';
import { InkPad } from '../ink/InkPad';
import { Button, Notice, Sheet, Txt } from '../ui';
import { useSheetWork } from './useSheetWork';

interface Props {
  onSaved(figure: Figure): void;
  onClose(): void;
}

export function SignatureSheet({ onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const { busy, failure, run } = useSheetWork();
  return (
    <Sheet
      sticky
      title={t('viewer.signature.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('viewer.signature.use')}
          disabled={strokes.length === 0}
          busy={busy}
          onPress={() =>
            run(() => saveSignature(workspace, strokes).then(onSaved))
          }
        />
      }
    >
      {failure && <Notice tone="danger" message={failure} />}
      <InkPad strokes={strokes} onChange={setStrokes} />
      <Txt size="small" tone="faint">
        {t('viewer.signature.hint')}
      </Txt>
    </Sheet>
  );
}

import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Figure } from '../../domain/marks/geometry';
import { useWorkspace } from '../../hooks/useWorkspace';
import { savedSignature } from '../../usecases/annotations/signatureImage';
import { Button } from '../ui';
import { SignatureSheet } from './SignatureSheet';
import { ToolPanel } from './ToolPanel';
import type { Marking } from './useMarking';

/** Asks for the signature the first time, and from then on only for its place. */
export function SignatureTool({ marking }: { marking: Marking }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [figure, setFigure] = useState(() => savedSignature(workspace));
  const type = 'signatureImage';
  const offer = useEffectEvent((drawn: Figure) =>
    marking.setMode({ tool: type, placing: { type, figure: drawn } }),
  );
  useEffect(() => figure && offer(figure), [figure]);

  return figure ? (
    <ToolPanel
      unfinished
      hint={t('viewer.marks.placeHint')}
      onDone={marking.select}
    >
      <Button
        variant="text"
        label={t('viewer.signature.redraw')}
        onPress={() => setFigure(undefined)}
      />
    </ToolPanel>
  ) : (
    <SignatureSheet onSaved={setFigure} onClose={() => marking.select()} />
  );
}

import { useTranslation } from 'react-i18next';
import { holdTaps } from '../../store/tapGuard';
import { fingersDraw, type PenChoices } from '../../usecases/ink/penChoices';
import { InkColours } from '../ink/InkColours';
import { IconButton } from '../ui';
import { ToolPanel } from './ToolPanel';
import type { Marking } from './useMarking';

interface Props {
  marking: Marking;
  pen: PenChoices;
  onChoose(changes: Partial<PenChoices>): void;
}

export function DrawingTool({ marking, pen, onChoose }: Props) {
  const { t } = useTranslation();
  const isPen = marking.mode.tool === 'ink';
  return (
    <ToolPanel
      hint={isPen ? undefined : t('viewer.marks.highlightHint')}
      onDone={() => {
        // The document's main action comes back under this finger.
        holdTaps();
        marking.select();
      }}
    >
      {isPen && (
        <InkColours
          colour={pen.colour}
          onChange={colour => onChoose({ colour })}
        />
      )}
      {(pen.penSeen || !fingersDraw(pen)) && (
        <IconButton
          icon="gesture"
          label={t('viewer.marks.fingersDraw')}
          selected={fingersDraw(pen)}
          onPress={() => onChoose({ fingersDraw: !fingersDraw(pen) })}
        />
      )}
    </ToolPanel>
  );
}

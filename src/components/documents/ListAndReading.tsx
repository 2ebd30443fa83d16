import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconButton, useWide } from '../ui';
import type { Hit } from './DocumentPane';
import { Pane, Panes } from './Panes';
import { ReadingPanes } from './ReadingPanes';
import type { Reading, ReadingControl } from './useReading';

const LIST_WIDTH = 360;
/** Room for the list, a readable page and the editor. */
const THREE_PANES_FROM = 1200;

interface Props {
  list?: ReactNode;
  reading?: Reading;
  control: ReadingControl;
  hit?: Hit;
  /** Stands beside the list while nothing is open. */
  idle?: ReactNode;
  /** Leaves a document that has no list beside it. */
  onBack(): void;
}

/** A list, the open document and the editor, side by side as far as they fit. */
export function ListAndReading({
  list,
  reading,
  control,
  hit,
  idle,
  onBack,
}: Props) {
  const { t } = useTranslation();
  const wide = useWide();
  const twoPanes = useWindowDimensions().width < THREE_PANES_FROM;
  const [folded, setFolded] = useState(false);
  const beside = wide && Boolean(list);
  const crowdedOut = twoPanes && Boolean(reading?.editor);
  const hidden = reading && (!wide || folded || crowdedOut);

  const fold = (
    <IconButton
      icon="dock-left"
      label={t(`documents.list.${hidden ? 'show' : 'hide'}`)}
      onPress={() => {
        setFolded(!hidden);
        if (crowdedOut) {
          control.closeEditor();
        }
      }}
    />
  );

  return (
    <Panes>
      {list && (
        <Pane width={wide ? LIST_WIDTH : undefined} hidden={hidden}>
          {list}
        </Pane>
      )}
      {reading ? (
        <ReadingPanes
          reading={reading}
          control={control}
          hit={hit}
          onBack={beside ? undefined : onBack}
          leading={beside && fold}
        />
      ) : (
        wide && <Pane>{idle}</Pane>
      )}
    </Panes>
  );
}

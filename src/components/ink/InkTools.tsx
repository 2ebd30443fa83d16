import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { IconButton, Tap } from '../ui';
import { PenOptions } from './PenOptions';
import type { InkDesk } from './useInkDesk';

interface Props {
  desk: InkDesk;
  /** Buttons for the end of the bar. */
  children?: ReactNode;
}

export function InkTools({ desk, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  return (
    <View
      style={styles.tools}
      // A touch that lands here in the middle of a stroke is the writing hand.
      onStartShouldSetResponderCapture={() => desk.inContact.current}
    >
      <View style={styles.bar}>
        <IconButton
          icon="draw"
          label={t('resolutions.ink.write')}
          selected={desk.tool === 'pen'}
          onPress={() => desk.setTool('pen')}
        />
        <IconButton
          icon="eraser"
          label={t('resolutions.ink.erase')}
          selected={desk.tool === 'eraser'}
          onPress={() => desk.setTool('eraser')}
        />
        <Tap
          aria-label={t('resolutions.ink.options')}
          aria-expanded={choosing}
          onPress={() => {
            desk.setTool('pen');
            setChoosing(!choosing);
          }}
          style={styles.swatchButton}
        >
          <View style={[styles.swatch, { backgroundColor: desk.nib.colour }]} />
        </Tap>
        <IconButton
          icon="undo"
          label={t('resolutions.ink.undo')}
          disabled={!desk.canUndo}
          onPress={desk.undo}
        />
        <IconButton
          icon="redo"
          label={t('resolutions.ink.redo')}
          disabled={!desk.canRedo}
          onPress={desk.redo}
        />
        <View style={styles.end}>{children}</View>
      </View>
      {choosing && <PenOptions desk={desk} />}
    </View>
  );
}

const useStyles = makeStyles(({ colours, space, radius, target }) => ({
  tools: {
    backgroundColor: colours.card,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  bar: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs },
  swatchButton: {
    width: target,
    height: target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colours.paper,
  },
  end: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
}));

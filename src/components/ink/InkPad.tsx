import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { paperHeight, SHEET } from '../../domain/ink/sheet';
import type { Stroke } from '../../domain/ink/stroke';
import { LOOKS, makeStyles } from '../../theme';
import { Card, IconButton, Txt } from '../ui';
import { FullScreenInk, useStripOffered } from './FullScreenInk';
import { InkPaper } from './InkPaper';
import { InkTools } from './InkTools';
import { useInkDesk } from './useInkDesk';
import { usePaperScroll } from './usePaperScroll';

export interface InkPadProps {
  strokes: readonly Stroke[];
  onChange(strokes: readonly Stroke[]): void;
  /** Told when the pen comes down, and when it lifts. */
  onContact?(down: boolean): void;
  /** A finger has scrolled this many pixels past the paper's end: the page around it should follow. */
  onScrollPast?(distance: number): void;
}

/** Ruled paper with its tools. It grows with the writing, and scrolls once it fills most of the screen. */
export function InkPad({
  strokes,
  onChange,
  onContact,
  onScrollPast,
}: InkPadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const stripOffered = useStripOffered();
  const desk = useInkDesk(strokes, onChange);
  const [width, setWidth] = useState(0);
  const [enlarged, setEnlarged] = useState<'sheet' | 'strip'>();

  const scale = (width || SHEET.width / 2) / SHEET.width;
  const length = paperHeight(strokes);
  const height = Math.round(Math.min(length * scale, window.height * 0.6));
  const paper = usePaperScroll(length - height / scale);

  return (
    <Card flush>
      <View
        style={[styles.window, { height }]}
        // A hidden screen measures nothing, and keeps the size that it had.
        onLayout={({ nativeEvent }) =>
          setWidth(nativeEvent.layout.width || width)
        }
      >
        {width > 0 && !enlarged && (
          <InkPaper
            desk={desk}
            label={t('resolutions.ink.area')}
            origin={{ x: 0, y: paper.top }}
            scale={scale}
            height={height}
            onContact={onContact}
            onMove={({ dy }) => {
              const beyond = paper.scrollBy(-dy / scale);
              if (beyond) {
                onScrollPast?.(beyond * scale);
              }
            }}
          />
        )}
        {strokes.length === 0 && (
          <Txt aria-hidden size="small" style={styles.hint}>
            {t('resolutions.ink.hint')}
          </Txt>
        )}
      </View>
      {!enlarged && (
        <InkTools desk={desk}>
          {stripOffered && (
            <IconButton
              icon="magnify-plus-outline"
              label={t('resolutions.ink.strip')}
              onPress={() => setEnlarged('strip')}
            />
          )}
          <IconButton
            icon="arrow-expand"
            size={22}
            label={t('resolutions.ink.fullScreen')}
            onPress={() => setEnlarged('sheet')}
          />
        </InkTools>
      )}
      {enlarged && (
        <FullScreenInk
          desk={desk}
          startWithStrip={enlarged === 'strip'}
          onClose={() => setEnlarged(undefined)}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  window: { backgroundColor: colours.paper },
  hint: {
    position: 'absolute',
    left: space.md,
    top: space.gap,
    color: LOOKS.light.colours.faint,
    pointerEvents: 'none',
  },
}));

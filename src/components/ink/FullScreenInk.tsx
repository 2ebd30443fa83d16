import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { linesUsed, paperHeight, SHEET } from '../../domain/ink/sheet';
import {
  STRIP,
  stripAt,
  stripTop,
  type StripPlace,
} from '../../domain/ink/strip';
import { makeStyles } from '../../theme';
import { Button, FULL_WINDOW, IconButton, LockedContext, Screen } from '../ui';
import { InkPaper } from './InkPaper';
import { InkTools } from './InkTools';
import type { InkDesk } from './useInkDesk';
import { usePaperScroll } from './usePaperScroll';
import { WritingStrip } from './WritingStrip';

interface Props {
  desk: InkDesk;
  startWithStrip: boolean;
  onClose(): void;
}

/** A screen this narrow shows the sheet too small for a finger to write on. */
export const useStripOffered = (): boolean => useWindowDimensions().width < 600;

export function FullScreenInk({ desk, startWithStrip, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const locked = useContext(LockedContext);
  const stripOffered = useStripOffered();
  const [wantsStrip, setWantsStrip] = useState(startWithStrip);
  const [place, setPlace] = useState(() => stripAt(0, linesUsed(desk.strokes)));
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const withStrip = wantsStrip && stripOffered;
  const scale = width / SHEET.width;
  const shown = width ? height / scale : 0;
  const reach = Math.max(
    paperHeight(desk.strokes),
    stripTop(place) + STRIP.height,
  );
  // The last line can be brought up to the middle, where the hand has room.
  const paper = usePaperScroll(
    Math.min(reach - shown / 2, SHEET.maxLines * SHEET.line - shown),
  );

  function moveStrip(to: StripPlace) {
    setPlace(to);
    const top = stripTop(to);
    if (top < paper.top || top + STRIP.height > paper.top + shown) {
      paper.scrollTo(top - shown / 2);
    }
  }

  return (
    <Modal
      {...FULL_WINDOW}
      visible={!locked}
      aria-label={t('resolutions.ink.title')}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Screen
          scroll={false}
          maxWidth="none"
          title={t('resolutions.ink.title')}
          actions={
            <Button variant="text" label={t('common.done')} onPress={onClose} />
          }
        >
          <View
            style={styles.window}
            onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
          >
            {width > 0 && (
              <InkPaper
                desk={desk}
                label={t('resolutions.ink.area')}
                origin={{ x: 0, y: paper.top }}
                scale={scale}
                height={height}
                onMove={({ dy }) => paper.scrollBy(-dy / scale)}
              />
            )}
            {withStrip && (
              <View
                style={[
                  styles.target,
                  {
                    left: place.x * scale,
                    top: (stripTop(place) - paper.top) * scale,
                    width: STRIP.width * scale,
                    height: STRIP.height * scale,
                  },
                ]}
              />
            )}
          </View>
          {withStrip && width > 0 && (
            <WritingStrip
              desk={desk}
              width={width}
              place={place}
              onPlace={moveStrip}
            />
          )}
          <View style={[styles.tools, { paddingBottom: bottom }]}>
            <InkTools desk={desk}>
              <IconButton
                icon="delete-outline"
                label={t('resolutions.ink.clear')}
                disabled={desk.strokes.length === 0}
                onPress={desk.clear}
              />
              {stripOffered && (
                <IconButton
                  icon="magnify-plus-outline"
                  label={t('resolutions.ink.strip')}
                  selected={withStrip}
                  onPress={() => setWantsStrip(!withStrip)}
                />
              )}
            </InkTools>
          </View>
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  fill: { flex: 1 },
  window: { flex: 1, overflow: 'hidden' },
  target: {
    position: 'absolute',
    pointerEvents: 'none',
    borderWidth: 1.5,
    borderColor: colours.ink,
    borderRadius: radius.control,
  },
  tools: { backgroundColor: colours.card },
}));

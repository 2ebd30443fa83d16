import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  followWriting,
  nextLine,
  stepStrip,
  STRIP,
  stripTop,
  type StripPlace,
} from '../../domain/ink/strip';
import type { Stroke } from '../../domain/ink/stroke';
import { makeStyles } from '../../theme';
import { Button, IconButton, Row } from '../ui';
import { InkPaper } from './InkPaper';
import type { InkDesk } from './useInkDesk';

interface Props {
  desk: InkDesk;
  width: number;
  place: StripPlace;
  onPlace(place: StripPlace): void;
}

/** Long enough to dot an i or cross a t before the paper moves. */
const PAUSE_MS = 700;

/** A third of one line, magnified, so that a finger can write small. It follows the writing. */
export function WritingStrip({ desk, width, place, onPlace }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const written = useRef<Stroke[]>([]);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(
    () => () => {
      clearTimeout(pause.current);
      written.current = [];
    },
    [place],
  );

  function onContact(down: boolean) {
    clearTimeout(pause.current);
    if (!down) {
      pause.current = setTimeout(() => {
        onPlace(followWriting(place, written.current));
        written.current = [];
      }, PAUSE_MS);
    }
  }

  const scale = width / STRIP.width;
  return (
    <View style={styles.strip}>
      <Row style={styles.steps}>
        <IconButton
          icon="arrow-left"
          label={t('resolutions.ink.stripBack')}
          onPress={() => onPlace(stepStrip(place, -1))}
        />
        <IconButton
          icon="arrow-right"
          label={t('resolutions.ink.stripOn')}
          onPress={() => onPlace(stepStrip(place, 1))}
        />
        <Button
          variant="text"
          icon="keyboard-return"
          label={t('resolutions.ink.newLine')}
          onPress={() => onPlace(nextLine(place))}
          style={styles.newLine}
        />
      </Row>
      <InkPaper
        desk={desk}
        label={t('resolutions.ink.stripArea')}
        origin={{ x: place.x, y: stripTop(place) }}
        scale={scale}
        height={STRIP.height * scale}
        onStroke={stroke => written.current.push(stroke)}
        onContact={onContact}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  strip: {
    backgroundColor: colours.card,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  steps: {
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
  },
  newLine: { marginLeft: 'auto', flexShrink: 1 },
}));

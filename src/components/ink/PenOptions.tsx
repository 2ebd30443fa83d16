import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  INK_COLOURS,
  INK_WIDTHS,
  type InkColour,
  type InkWidth,
} from '../../domain/ink/pens';
import { makeStyles } from '../../theme';
import { fingersDraw } from '../../usecases/ink/penChoices';
import { Icon, Tap, ToggleRow } from '../ui';
import type { InkDesk } from './useInkDesk';

const COLOURS = Object.keys(INK_COLOURS) as InkColour[];
const WIDTHS = Object.keys(INK_WIDTHS) as InkWidth[];

export function PenOptions({ desk }: { desk: InkDesk }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pen, choose } = desk;
  return (
    <View style={styles.options}>
      <View style={styles.choices}>
        <View
          role="radiogroup"
          aria-label={t('resolutions.ink.colour')}
          style={styles.group}
        >
          {COLOURS.map(colour => (
            <Tap
              key={colour}
              role="radio"
              aria-label={t(`resolutions.ink.colours.${colour}`)}
              selected={pen.colour === colour}
              onPress={() => choose({ colour })}
              style={styles.choice}
            >
              <View
                style={[styles.dab, { backgroundColor: INK_COLOURS[colour] }]}
              >
                {pen.colour === colour && (
                  <Icon name="check" size={18} tone="paper" />
                )}
              </View>
            </Tap>
          ))}
        </View>
        <View
          role="radiogroup"
          aria-label={t('resolutions.ink.width')}
          style={styles.group}
        >
          {WIDTHS.map(width => (
            <Tap
              key={width}
              role="radio"
              aria-label={t(`resolutions.ink.widths.${width}`)}
              selected={pen.width === width}
              onPress={() => choose({ width })}
              style={[styles.choice, pen.width === width && styles.chosen]}
            >
              <View style={[styles.line, { height: INK_WIDTHS[width] }]} />
            </Tap>
          ))}
        </View>
      </View>
      <ToggleRow
        title={t('resolutions.ink.fingersDraw')}
        subtitle={t(
          fingersDraw(pen)
            ? 'resolutions.ink.fingersDrawOn'
            : 'resolutions.ink.fingersDrawOff',
        )}
        value={fingersDraw(pen)}
        onChange={on => choose({ fingersDraw: on })}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colours, space, radius, target }) => ({
  options: { borderTopWidth: 1, borderTopColor: colours.line },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
  },
  group: { flexDirection: 'row' },
  choice: {
    width: target,
    height: target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colours.clear,
  },
  chosen: { borderColor: colours.brand },
  dab: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colours.paper,
  },
  line: {
    width: 24,
    borderRadius: radius.round,
    backgroundColor: colours.text,
  },
}));

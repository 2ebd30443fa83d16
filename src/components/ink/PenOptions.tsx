import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { INK_WIDTHS, type InkWidth } from '../../domain/ink/pens';
import { makeStyles } from '../../theme';
import { fingersDraw } from '../../usecases/ink/penChoices';
import { Tap, ToggleRow } from '../ui';
import { InkColours } from './InkColours';
import type { InkDesk } from './useInkDesk';

const WIDTHS = Object.keys(INK_WIDTHS) as InkWidth[];

export function PenOptions({ desk }: { desk: InkDesk }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pen, choose } = desk;
  return (
    <View style={styles.options}>
      <View style={styles.choices}>
        <InkColours
          colour={pen.colour}
          onChange={colour => choose({ colour })}
        />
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
  line: {
    width: 24,
    borderRadius: radius.round,
    backgroundColor: colours.text,
  },
}));

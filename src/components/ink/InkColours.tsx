import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { INK_COLOURS, type InkColour } from '../../domain/ink/pens';
import { makeStyles } from '../../theme';
import { Icon, Tap } from '../ui';

interface Props {
  colour: InkColour;
  onChange(colour: InkColour): void;
}

export function InkColours({ colour, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('resolutions.ink.colour')}
      style={styles.row}
    >
      {(Object.keys(INK_COLOURS) as InkColour[]).map(name => (
        <Tap
          key={name}
          role="radio"
          aria-label={t(`resolutions.ink.colours.${name}`)}
          selected={name === colour}
          onPress={() => onChange(name)}
          style={styles.target}
        >
          <View style={styles.ring}>
            <Icon
              name={name === colour ? 'check-circle' : 'circle'}
              size={30}
              colour={INK_COLOURS[name]}
            />
          </View>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius, target }) => ({
  row: { flexGrow: 1, flexDirection: 'row' },
  target: {
    minWidth: target,
    minHeight: target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderRadius: radius.round, backgroundColor: colours.paper },
}));

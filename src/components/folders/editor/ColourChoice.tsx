import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FOLDER_PALETTE,
  PALETTE_NAMES,
  makeStyles,
  tonesOf,
  useLook,
} from '../../../theme';
import { Icon, Row, Section, Tap } from '../../ui';
import { CustomColour } from './CustomColour';

export function ColourChoice(props: ComponentProps<typeof CustomColour>) {
  const { value, error, onChange } = props;
  const { t } = useTranslation();
  const look = useLook();
  const styles = useStyles();
  const [custom, setCustom] = useState(
    () => !PALETTE_NAMES.some(name => FOLDER_PALETTE[name].light === value),
  );
  return (
    <Section
      title={t('folders.colour.title')}
      link={{
        icon: custom ? 'chevron-up' : 'palette-outline',
        label: t('folders.colour.custom'),
        expanded: custom,
        onPress: () => setCustom(!custom),
      }}
    >
      <Row
        spread
        role="radiogroup"
        aria-label={t('folders.colour.title')}
        style={styles.swatches}
      >
        {PALETTE_NAMES.map(name => {
          const colour = FOLDER_PALETTE[name].light;
          const tones = tonesOf(colour, look);
          return (
            <Tap
              key={name}
              role="radio"
              aria-label={t(`folders.colour.names.${name}`)}
              selected={colour === value}
              onPress={() => onChange(colour)}
              style={styles.target}
            >
              <View style={[styles.swatch, { backgroundColor: tones.icon }]}>
                {colour === value && (
                  <Icon name="check" colour={tones.onIcon} />
                )}
              </View>
            </Tap>
          );
        })}
      </Row>
      {(custom || Boolean(error)) && <CustomColour {...props} />}
    </Section>
  );
}

const useStyles = makeStyles(({ radius, target }) => ({
  // Seven full-size targets need a little of the screen's margins on the narrowest phones.
  swatches: {
    gap: 0,
    minWidth: 7 * target,
    width: '100%',
    alignSelf: 'center',
  },
  target: { padding: 2 },
  swatch: {
    width: target - 4,
    height: target - 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
}));

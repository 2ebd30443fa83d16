import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import tinycolor from 'tinycolor2';
import { Card, Field } from '../../ui';
import { ColourSlider } from './ColourSlider';

interface Props {
  value: string;
  /** What is typed in the hex field, until the colour is set another way. */
  typed: string | null;
  error?: string;
  onChange(colour: string): void;
  onType(text: string): void;
}

type Channels = Record<'hue' | 'saturation' | 'lightness', number>;
const CHANNELS = ['hue', 'saturation', 'lightness'] as const;

const hexOf = ({ hue, saturation, lightness }: Channels) =>
  tinycolor
    .fromRatio({ h: hue, s: saturation, l: lightness })
    .toHexString()
    .toUpperCase();

function channelsOf(colour: string): Channels {
  const { h, s, l } = tinycolor(colour).toHsl();
  return { hue: h / 360, saturation: s, lightness: l };
}

export function CustomColour({ value, typed, error, onChange, onType }: Props) {
  const { t } = useTranslation();
  // A grey has no hue, so the sliders remember where they were.
  const [slid, setSlid] = useState(() => channelsOf(value));
  const channels = hexOf(slid) === value ? slid : channelsOf(value);
  return (
    <Card>
      <View>
        {CHANNELS.map(channel => (
          <ColourSlider
            key={channel}
            label={t(`folders.colour.${channel}`)}
            value={channels[channel]}
            colourAt={at =>
              hexOf(
                channel === 'hue'
                  ? { hue: at, saturation: 0.85, lightness: 0.5 }
                  : { ...channels, [channel]: at },
              )
            }
            onChange={at => {
              const next = { ...channels, [channel]: at };
              setSlid(next);
              onChange(hexOf(next));
            }}
          />
        ))}
      </View>
      <Field
        label={t('folders.colour.hex')}
        value={typed ?? value}
        onChangeText={onType}
        autoCapitalize="characters"
        autoCorrect={false}
        error={error}
        hint={t('folders.colour.adjusted')}
      />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useLanguage } from '../../../i18n';
import { makeStyles, tonesOf, useLook } from '../../../theme';
import { Icon, Tap, type IconName } from '../../ui';
import { Columns } from '../Columns';
import { iconLabel } from './iconSearch';

export interface IconChoiceProps {
  value: string;
  /** The folder's colour, which fills the chosen cell. */
  colour: string;
  onChange(icon: IconName): void;
}

export const ICONS_PER_ROW = 6;

/** In a narrower window a full gap would leave the cells too small for a thumb. */
const FULL_GAP_FROM = 340;

export function IconCells({
  icons,
  value,
  colour,
  onChange,
}: IconChoiceProps & { icons: readonly IconName[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const look = useLook();
  const styles = useStyles();
  const narrow = useWindowDimensions().width < FULL_GAP_FROM;
  const tones = tonesOf(colour, look);
  return (
    <Columns count={ICONS_PER_ROW} gap={narrow ? look.space.xs : look.space.sm}>
      {icons.map(icon => {
        const selected = icon === value;
        return (
          <Tap
            key={icon}
            role="radio"
            aria-label={t('folders.icon.named', {
              name: iconLabel(icon, language),
            })}
            selected={selected}
            onPress={() => onChange(icon)}
            style={[styles.cell, selected && { backgroundColor: tones.icon }]}
          >
            <Icon name={icon} colour={selected ? tones.onIcon : undefined} />
          </Tap>
        );
      })}
    </Columns>
  );
}

const useStyles = makeStyles(({ colours, radius, target }) => ({
  cell: {
    height: target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colours.field,
  },
}));

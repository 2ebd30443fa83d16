import { useTranslation } from 'react-i18next';
import type { AnnotationType } from '../../domain/records/annotation';
import { makeStyles } from '../../theme';
import { IconButton, Pill, type TapProps } from '../ui';
import { TOOL_ICONS } from './toolIcons';

interface Props extends Pick<TapProps, 'selected' | 'disabled' | 'onPress'> {
  tool: AnnotationType;
  /** Shows the tool's name beside its icon. */
  named: boolean;
}

export function ToolButton({ tool, named, ...tap }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const face = { icon: TOOL_ICONS[tool], label: t(`viewer.tools.${tool}`) };
  return named ? (
    <Pill {...face} {...tap} style={!tap.selected && styles.bare} />
  ) : (
    <IconButton {...face} {...tap} tone="secondary" />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  bare: { backgroundColor: colours.clear },
}));

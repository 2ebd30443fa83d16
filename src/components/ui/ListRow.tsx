import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type ColourName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';
import { useCramped } from './useCramped';

interface Props extends Omit<TapProps, 'children'> {
  title: string;
  subtitle?: string;
  /** The current setting, drawn at the end. */
  value?: string;
  icon?: IconName;
  tone?: ColourName;
  leading?: ReactNode;
  /** Drawn inside the row's own target. */
  trailing?: ReactNode;
  /** Controls of their own, beside the row's target. */
  actions?: ReactNode;
  chevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  actions,
  chevron,
  style,
  ...tap
}: Props) {
  const styles = useStyles();
  const cramped = useCramped();
  const main = [styles.main, cramped && styles.wholeLine];
  const content = (
    <>
      {leading}
      {icon && !cramped && <Icon name={icon} tone={tone ?? 'secondary'} />}
      <View style={styles.words}>
        <Txt
          tone={tone}
          bold={tap.selected}
          maxFontSizeMultiplier={cramped && trailing ? 1.5 : 2}
        >
          {title}
        </Txt>
        {subtitle ? (
          <Txt size="small" tone="faint">
            {subtitle}
          </Txt>
        ) : null}
      </View>
      {value ? (
        <Txt size="small" tone="faint" style={styles.value}>
          {value}
        </Txt>
      ) : null}
      {trailing}
      {tap.selected && <Icon name="check" tone="brand" />}
      {chevron && !cramped && (
        <Icon name="chevron-right" size={20} tone="faint" />
      )}
    </>
  );
  return (
    <View
      style={[
        styles.row,
        actions ? styles.withActions : null,
        cramped && styles.stacked,
        style,
      ]}
    >
      {tap.onPress ? (
        <Tap
          aria-label={title}
          accessibilityHint={subtitle ?? value}
          {...tap}
          style={main}
        >
          {content}
        </Tap>
      ) : (
        <View style={main}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  withActions: { paddingRight: space.sm },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wholeLine: { flexBasis: '100%' },
  words: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
}));

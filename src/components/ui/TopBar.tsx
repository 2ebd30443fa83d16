import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme';
import { BarTitle } from './BarTitle';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

export interface TopBarProps {
  /** Words, or something of your own such as a search field. */
  title?: ReactNode;
  subtitle?: string;
  onBack?(): void;
  onClose?(): void;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function TopBar({
  title,
  subtitle,
  onBack,
  onClose,
  leading,
  actions,
}: TopBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            size={28}
            label={t('common.back')}
            onPress={() => onBack()}
          />
        )}
        {onClose && (
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={() => onClose()}
          />
        )}
        {leading}
        <View style={styles.title}>
          {typeof title === 'string' ? <BarTitle>{title}</BarTitle> : title}
          {subtitle ? (
            <Txt
              size="caption"
              tone="faint"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {subtitle}
            </Txt>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  bar: {
    backgroundColor: colours.card,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
  },
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  title: { flex: 1, paddingHorizontal: space.sm },
}));

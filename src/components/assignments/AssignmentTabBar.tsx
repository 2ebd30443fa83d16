import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import type { AssignmentTab } from '../../domain/assignments';
import { makeStyles } from '../../theme';
import {
  BottomBar,
  Icon,
  READING_WIDTH,
  Row,
  Tap,
  Txt,
  type IconName,
} from '../ui';

const ICONS: Record<AssignmentTab, IconName> = {
  issued: 'send-outline',
  toMe: 'tray-arrow-down',
};

/** Unlike the navigator's own bar, this one grows with large text and keeps toasts above it. */
export function AssignmentTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomBar maxWidth={READING_WIDTH}>
      <Row role="tablist">
        {state.routes.map(({ name }, index) => {
          const tab = name as AssignmentTab;
          const selected = index === state.index;
          const tone = selected ? 'brand' : 'faint';
          return (
            <Tap
              key={tab}
              role="tab"
              aria-label={t(`assignments.tab.${tab}`)}
              selected={selected}
              style={styles.tab}
              onPress={() => navigation.navigate(tab)}
            >
              <Icon name={ICONS[tab]} tone={tone} />
              <Txt size="caption" centred bold={selected} tone={tone}>
                {t(`assignments.tab.${tab}`)}
              </Txt>
            </Tap>
          );
        })}
      </Row>
    </BottomBar>
  );
}

const useStyles = makeStyles(({ target }) => ({
  tab: {
    flex: 1,
    minHeight: target,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

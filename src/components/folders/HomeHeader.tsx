import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGo } from '../../hooks/useGo';
import { useNow } from '../../hooks/useNow';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { makeStyles } from '../../theme';
import { IconButton, Row, Txt } from '../ui';
import { WaitingLine } from './WaitingLine';

function partOfDay(hour: number) {
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

interface Props {
  waiting: number;
  overdue: number;
}

export function HomeHeader({ waiting, overdue }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const styles = useStyles();
  const { loaded } = useSignal(useWorkspace().sync.summary);
  const hour = useNow().getHours();
  return (
    <Row wrap spread>
      <View style={styles.greeting}>
        <Txt role="heading" size="title" maxFontSizeMultiplier={1.5}>
          {t(`folders.greeting.${partOfDay(hour)}`)}
        </Txt>
        <WaitingLine
          waiting={
            waiting
              ? t('folders.waiting', { count: waiting })
              : t(loaded ? 'folders.allDone' : 'common.loading')
          }
          overdue={overdue ? t('folders.overdue', { count: overdue }) : null}
        />
      </View>
      <Row>
        <IconButton
          variant="round"
          icon="magnify"
          size={22}
          label={t('common.search')}
          onPress={() => go.navigate('Search')}
        />
        <IconButton
          variant="round"
          icon="clipboard-check-outline"
          size={22}
          label={t('folders.assignments')}
          onPress={() => go.navigate('Assignments')}
        />
        <IconButton
          variant="round"
          icon="cog-outline"
          size={22}
          label={t('folders.settings')}
          onPress={() => go.navigate('Settings')}
        />
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  greeting: { flexShrink: 1 },
}));

import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { AssignmentList } from '../../components/assignments/AssignmentList';
import { AssignmentTabBar } from '../../components/assignments/AssignmentTabBar';
import { IconButton, Screen } from '../../components/ui';
import type { AssignmentTab } from '../../domain/assignments';
import { useMe } from '../../hooks/useRecords';
import type { ScreenProps } from '../screenSet';

const Tabs = createBottomTabNavigator<Record<AssignmentTab, undefined>>();
const tabBar = (props: BottomTabBarProps) => <AssignmentTabBar {...props} />;

export function AssignmentsScreen({ navigation }: ScreenProps<'Assignments'>) {
  const { t } = useTranslation();
  const { role } = useMe();
  return (
    <Tabs.Navigator
      initialRouteName={role === 'assistant' ? 'toMe' : 'issued'}
      backBehavior="none"
      tabBar={tabBar}
      screenOptions={{ headerShown: false }}
      detachInactiveScreens
    >
      {(['issued', 'toMe'] as const).map(tab => (
        <Tabs.Screen key={tab} name={tab}>
          {() => (
            <Screen
              scroll={false}
              title={t('assignments.title')}
              onBack={navigation.goBack}
              actions={
                <IconButton
                  icon="plus"
                  label={t('assignments.new')}
                  onPress={() => navigation.navigate('NewAssignment', {})}
                />
              }
            >
              <AssignmentList tab={tab} />
            </Screen>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

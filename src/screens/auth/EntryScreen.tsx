import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/ui';
import type { Phase } from '../../usecases/session/Session';
import { SetPinScreen } from './SetPinScreen';
import { SignInScreen } from './SignInScreen';
import { UnlockScreen } from './UnlockScreen';
import { UnreadableScreen } from './UnreadableScreen';

const WAITING_ICONS = {
  elsewhere: 'tab',
  insecure: 'lock-alert-outline',
  wiping: 'delete-sweep-outline',
} as const;

/** What is shown in each phase but `open`. */
export function EntryScreen({ phase }: { phase: Exclude<Phase, 'open'> }) {
  const { t } = useTranslation();
  switch (phase) {
    case 'starting':
      return <Screen />;
    case 'signedOut':
      return <SignInScreen />;
    case 'settingPin':
      return <SetPinScreen />;
    case 'locked':
      return <UnlockScreen />;
    case 'unreadable':
      return <UnreadableScreen />;
    default:
      return (
        <Screen>
          <EmptyState
            icon={WAITING_ICONS[phase]}
            title={t(`auth.${phase}Title`)}
            hint={t(`auth.${phase}Hint`)}
          />
        </Screen>
      );
  }
}

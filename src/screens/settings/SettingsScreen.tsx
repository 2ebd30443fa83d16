import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ForwardedOnlyRow } from '../../components/assignments/ForwardedOnlyRow';
import { SignOutDialog } from '../../components/auth/SignOutDialog';
import { AccountCard } from '../../components/settings/AccountCard';
import { AppearanceSection } from '../../components/settings/AppearanceSection';
import { FaceUnlockRow } from '../../components/settings/FaceUnlockRow';
import { ListRow, Screen, Section } from '../../components/ui';
import type { ScreenProps } from '../screenSet';

const PAGES = [
  { route: 'FolderSettings', name: 'folders', icon: 'folder-cog-outline' },
  { route: 'ButtonSettings', name: 'buttons', icon: 'gesture-tap-button' },
  { route: 'Templates', name: 'templates', icon: 'text-box-multiple-outline' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <AccountCard />
      <Section rows title={t('settings.documents')}>
        {PAGES.map(({ route, name, icon }) => (
          <ListRow
            key={route}
            chevron
            icon={icon}
            title={t(`settings.${name}`)}
            subtitle={t(`settings.${name}Hint`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        <ForwardedOnlyRow />
      </Section>
      <AppearanceSection />
      <Section
        rows
        title={t('settings.security')}
        hint={t('settings.lockHint')}
      >
        <FaceUnlockRow />
        <ListRow
          chevron
          icon="dialpad"
          title={t('settings.changePin')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        <ListRow
          tone="danger"
          icon="logout"
          title={t('auth.signOut')}
          onPress={() => setLeaving(true)}
        />
      </Section>
      {leaving && <SignOutDialog onCancel={() => setLeaving(false)} />}
    </Screen>
  );
}

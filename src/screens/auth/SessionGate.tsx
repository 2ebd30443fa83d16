import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Appearance, Platform, StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { SessionContext, useSessionState } from '../../hooks/useSession';
import { WorkspaceContext } from '../../hooks/useWorkspace';
import { LanguageProvider } from '../../i18n';
import { declareLanguage } from '../../services/declareLanguage';
import { LookProvider, useLook } from '../../theme';
import { runSession } from '../../usecases/session/runSession';
import type { Session } from '../../usecases/session/Session';
import { EntryScreen } from './EntryScreen';
import { LockCover } from './LockCover';

interface Props {
  session: Session;
  children: ReactNode;
}

/** Shows its children once a workspace is open, and until then whatever the user must do first. */
export function SessionGate({ session, children }: Props) {
  const look = useStore(session.state, state => state.look);
  const language = useStore(session.state, state => state.language);

  useEffect(() => {
    const stop = runSession(session);
    return () => {
      void stop();
    };
  }, [session]);

  useEffect(() => {
    // So that the system's own pickers and sheets follow the choice too.
    if (Platform.OS !== 'web') {
      Appearance.setColorScheme(look === 'system' ? 'unspecified' : look);
    }
  }, [look]);

  return (
    <SessionContext value={session}>
      <LookProvider mode={look}>
        <LanguageProvider language={language}>
          <Gate>{children}</Gate>
        </LanguageProvider>
      </LookProvider>
    </SessionContext>
  );
}

function Gate({ children }: { children: ReactNode }) {
  const phase = useSessionState('phase');
  const workspace = useSessionState('workspace');
  const dark = useLook().scheme === 'dark';
  const { language } = useTranslation().i18n;
  useEffect(() => declareLanguage(language), [language]);
  const entry = phase !== 'open' && <EntryScreen phase={phase} />;
  return (
    <>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {workspace ? (
        <LockCover cover={entry}>
          <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
        </LockCover>
      ) : (
        entry
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { useSession, useSessionState } from '../../hooks/useSession';
import { choose } from '../../usecases/session/preferences';
import { Section } from '../ui';
import { ChoiceRow } from './ChoiceRow';

/** Each is named in itself, so that it can be found from a language the user cannot read. */
const LANGUAGE_NAMES = { en: 'English', ru: 'Русский' };

export function AppearanceSection() {
  const { t } = useTranslation();
  const session = useSession();
  const look = useSessionState('look');
  const language = useSessionState('language');
  const system = t('settings.asSystem');
  return (
    <Section rows title={t('settings.appearance')}>
      <ChoiceRow
        icon="theme-light-dark"
        title={t('settings.theme')}
        value={look}
        labels={{
          system,
          light: t('settings.light'),
          dark: t('settings.dark'),
        }}
        onChange={chosen => choose(session, 'look', chosen)}
      />
      <ChoiceRow
        icon="translate"
        title={t('settings.language')}
        value={language}
        labels={{ system, ...LANGUAGE_NAMES }}
        onChange={chosen => choose(session, 'language', chosen)}
      />
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import { TOOL_ICONS } from '../../components/annotations/toolIcons';
import { ACTION_ICONS } from '../../components/documents/looks';
import {
  ListRow,
  Notice,
  Screen,
  Section,
  ToggleRow,
  useToast,
  type IconName,
} from '../../components/ui';
import { actionsFor, DOCUMENT_ACTIONS } from '../../domain/actions';
import {
  SHORTCUTS,
  shownActions,
  SWIPE_ACTION,
  SWIPE_MOVE,
} from '../../domain/buttons';
import { annotationTypeSchema } from '../../domain/records/annotation';
import { purposeSchema } from '../../domain/records/document';
import { useMe, useUserSettings } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { keys } from '../../services/keyboard';
import { setButtonShown } from '../../usecases/documents/setButtonShown';
import { savePreferences } from '../../usecases/savePreferences';
import type { ScreenProps } from '../screenSet';

const PURPOSES = purposeSchema.options;

export function ButtonSettingsScreen({
  navigation,
}: ScreenProps<'ButtonSettings'>) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const toast = useToast();
  const { role } = useMe();
  const { hiddenButtons, afterAction = 'next' } = useUserSettings();
  const failed = () => toast(t('common.saveFailed'));
  const manager = role === 'manager';

  const actions = DOCUMENT_ACTIONS.filter(action =>
    PURPOSES.some(purpose => actionsFor(purpose, role).includes(action)),
  );
  const stranded = PURPOSES.filter(
    purpose =>
      manager && shownActions(purpose, role, hiddenButtons).length === 0,
  );
  const toggle = (button: string, title: string, icon: IconName) => (
    <ToggleRow
      key={button}
      title={title}
      icon={icon}
      value={!hiddenButtons.includes(button)}
      onChange={shown => setButtonShown(workspace, button, shown).catch(failed)}
    />
  );

  return (
    <Screen title={t('documents.settings.title')} onBack={navigation.goBack}>
      <Section
        rows
        title={t('documents.settings.actions')}
        hint={t('documents.settings.actionsHint')}
      >
        {actions.map(action =>
          toggle(action, t(`documents.action.${action}`), ACTION_ICONS[action]),
        )}
      </Section>
      {stranded.length > 0 && (
        <Notice
          tone="warning"
          message={t('documents.settings.noneLeft', {
            purposes: stranded
              .map(purpose => t(`common.purpose.${purpose}`))
              .join(', '),
          })}
        />
      )}
      <Section rows title={t('documents.settings.after')}>
        {(['next', 'list'] as const).map(choice => (
          <ListRow
            key={choice}
            role="radio"
            icon={
              choice === 'next' ? 'skip-next-outline' : 'view-agenda-outline'
            }
            title={t(`documents.settings.${choice}`)}
            selected={choice === afterAction}
            onPress={() =>
              savePreferences(workspace, { afterAction: choice }).catch(failed)
            }
          />
        ))}
      </Section>
      <Section rows title={t('documents.settings.swipes')}>
        {toggle(
          SWIPE_ACTION,
          t(`documents.settings.${manager ? 'swipeAction' : 'swipeForward'}`),
          'gesture-swipe-right',
        )}
        {toggle(
          SWIPE_MOVE,
          t('documents.settings.swipeMove'),
          'gesture-swipe-left',
        )}
        {keys.available &&
          toggle(SHORTCUTS, t('documents.menu.shortcuts'), 'keyboard-outline')}
      </Section>
      <Section rows title={t('documents.settings.tools')}>
        {annotationTypeSchema.options.map(tool =>
          toggle(tool, t(`viewer.tools.${tool}`), TOOL_ICONS[tool]),
        )}
      </Section>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DECISION_OF } from '../../domain/actions';
import { shownActions } from '../../domain/buttons';
import { isForwarded } from '../../domain/desk';
import type { Doc } from '../../domain/records/document';
import { useGo } from '../../hooks/useGo';
import { useMe, useUserSettings } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { unlessHeld } from '../../store/tapGuard';
import { makeStyles } from '../../theme';
import {
  clearDocuments,
  clearingAction,
  clearingObjection,
} from '../../usecases/documents/clearDocuments';
import { PinnedTemplates } from '../templates/PinnedTemplates';
import { Button, PillRow, Txt, useSideways, useWide } from '../ui';
import { ActionPills } from './ActionPills';
import { useActionsHost } from './actionsHost';
import { ForwardSheet } from './ForwardSheet';
import { Guarded } from './Guarded';
import { ACTION_ICONS } from './looks';
import type { MenuItem } from './MenuSheet';
import { MoveDocumentsSheet } from './MoveDocumentsSheet';
import { sayDone } from './sayDone';
import { SignSheet } from './SignSheet';
import { useBatch } from './useBatch';
import { useForward } from './useForward';

interface Props {
  documents: readonly Doc[];
  onDone(): void;
}

/** The one action that all of them get, if it is the same for all. */
function sharedAction(documents: readonly Doc[]) {
  const actions = new Set(documents.map(clearingAction));
  return actions.size === 1 ? [...actions][0] : undefined;
}

/** What can be done to a selection, the main thing first. Each label counts those that it will take. */
function useSelectionActions({ documents, onDone }: Props): MenuItem[] {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { role } = useMe();
  const { hiddenButtons } = useUserSettings();
  const { present } = useActionsHost();
  const batch = useBatch();
  const forward = useForward();
  const finish = (saved: boolean) => saved && onDone();
  const items: MenuItem[] = [];
  const offer = (count: number, { label, ...item }: MenuItem) =>
    count > 0 && items.push({ ...item, label: `${label} · ${count}` });
  const move: MenuItem = {
    label: t('documents.selection.move'),
    icon: 'folder-move-outline',
    run: () =>
      present(<MoveDocumentsSheet documents={documents} onDone={onDone} />),
  };

  if (role === 'assistant') {
    offer(documents.filter(each => !isForwarded(each)).length, {
      label: t('documents.action.forward'),
      icon: ACTION_ICONS.forward,
      run: () => forward(documents).then(finish),
    });
    items.push(move, {
      label: t('documents.selection.withNote'),
      icon: 'message-text-outline',
      run: () =>
        present(<ForwardSheet documents={documents} onDone={onDone} />),
    });
  }

  const clearable = documents.filter(
    each => !clearingObjection(each, role, hiddenButtons),
  );
  const action = sharedAction(clearable);
  const sayCleared = (done: readonly Doc[]) => {
    const taken = sharedAction(done);
    const what = taken
      ? t(`documents.result.${DECISION_OF[taken]}`)
      : t('documents.selection.clearedBoth');
    return sayDone(what, done, t);
  };
  offer(clearable.length, {
    label: action
      ? t(`documents.action.${action}`)
      : t('documents.selection.clearBoth'),
    icon: action ? ACTION_ICONS[action] : 'check-all',
    run: () =>
      batch(() => clearDocuments(workspace, documents), sayCleared).then(
        finish,
      ),
  });

  const signable = documents.filter(({ purpose }) =>
    shownActions(purpose, role, hiddenButtons).includes('sign'),
  );
  offer(signable.length, {
    label: t('documents.action.sign'),
    icon: ACTION_ICONS.sign,
    run: () => present(<SignSheet documents={documents} onDone={onDone} />),
  });

  return role === 'manager' ? [...items, move] : items;
}

export function SelectionBar(props: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const go = useGo();
  const { role } = useMe();
  const wide = useWide();
  const sideways = useSideways();
  const [main, ...others] = useSelectionActions(props);
  if (props.documents.length === 0 || !main) {
    return (
      <Txt centred tone="faint" style={styles.hint}>
        {t('documents.selection.hint')}
      </Txt>
    );
  }
  const reviews = props.documents.filter(({ purpose }) => purpose === 'review');
  // An assistant's template makes a draft in the editor, which takes one document.
  const templates = role === 'manager' || reviews.length === 1;
  return (
    <Guarded style={[styles.bar, sideways && styles.line]}>
      <View style={sideways && styles.strip}>
        <PillRow scroll={!wide} bleed>
          <ActionPills items={others} />
          {templates && (
            <PinnedTemplates
              documents={props.documents}
              onEdit={({ id }, templateId) =>
                go.navigate('ResolutionEditor', { documentId: id, templateId })
              }
            />
          )}
        </PillRow>
      </View>
      <Button
        label={main.label}
        icon={main.icon}
        style={sideways && styles.beside}
        onPress={() => unlessHeld(main.run)}
      />
    </Guarded>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  strip: { flex: 1 },
  beside: { maxWidth: '50%' },
  hint: { paddingVertical: space.gap },
}));

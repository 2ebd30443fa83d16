import { useTranslation } from 'react-i18next';
import { hasAssistant, seesOnlyForwarded } from '../../domain/desk';
import { useMe, useSlice } from '../../hooks/useRecords';
import { useSaving } from '../ui/useSaving';
import { useWorkspace } from '../../hooks/useWorkspace';
import { setReceiveOnlyForwarded } from '../../usecases/setReceiveOnlyForwarded';
import { ToggleRow } from '../ui';

/** The manager's choice to see only what the assistant forwards. */
export function ForwardedOnlyRow() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { attempt } = useSaving();
  const me = useMe();
  const assisted = useSlice(records => hasAssistant(records, me.id));
  const on = useSlice(records => seesOnlyForwarded(records, me));
  if (me.role !== 'manager') {
    return null;
  }
  return (
    <ToggleRow
      icon="account-arrow-right-outline"
      title={t('assignments.forwardedOnly')}
      subtitle={t(
        assisted ? 'assignments.forwardedOnlyHint' : 'assignments.noAssistant',
      )}
      disabled={!assisted}
      value={on}
      onChange={value =>
        attempt(() => setReceiveOnlyForwarded(workspace, value))
      }
    />
  );
}

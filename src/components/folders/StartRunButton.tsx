import { useTranslation } from 'react-i18next';
import { useSlice } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { makeStyles } from '../../theme';
import { planRun } from '../../usecases/documents/planRun';
import { useStartRun } from '../documents/useStartRun';
import { Button, useWide } from '../ui';

/** Shown only while something waits for the user. */
export function StartRunButton() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const styles = useStyles();
  const wide = useWide();
  const startRun = useStartRun();
  useSlice(view => view.revision('document') + view.revision('user'));
  return (
    planRun(workspace).length > 0 && (
      <Button
        icon="play"
        label={t('folders.startRun')}
        onPress={startRun}
        style={wide && styles.wide}
      />
    )
  );
}

const useStyles = makeStyles(() => ({
  wide: { alignSelf: 'flex-start', minWidth: 340 },
}));

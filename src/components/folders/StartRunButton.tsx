import { useTranslation } from 'react-i18next';
import { useGo } from '../../hooks/useGo';
import { useSlice } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { makeStyles } from '../../theme';
import { pileOf, planRun } from '../../usecases/documents/planRun';
import { Button, useWide } from '../ui';

/** Shown only while something waits for the user. */
export function StartRunButton() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const styles = useStyles();
  const wide = useWide();
  const go = useGo();
  const startRun = () => {
    const run = planRun(workspace);
    if (run[0]) {
      go.navigate('DocumentViewer', { documentId: run[0], run });
    }
  };
  useSlice(view => view.revision('document') + view.revision('user'));
  return (
    pileOf(workspace).length > 0 && (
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

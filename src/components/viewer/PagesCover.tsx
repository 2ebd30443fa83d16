import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import type { Stage } from '../../domain/viewerMessages';
import { makeStyles, useLook } from '../../theme';
import { EmptyState } from '../ui';
import { PasswordPrompt } from './PasswordPrompt';
import type { DocumentFile } from './useDocumentFile';

interface Props {
  file: DocumentFile;
  stage: Exclude<Stage, 'drawn'>;
  onPassword(password: string): void;
  onReopen(): void;
}

/** What shows in place of pages that cannot be shown yet. */
export function PagesCover({ file, stage, onPassword, onReopen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colours } = useLook();

  if (stage === 'opening' && !file.outOfReach) {
    const isHere = file.size !== undefined;
    return (
      <View style={[StyleSheet.absoluteFill, styles.waiting]}>
        <ActivityIndicator
          size="large"
          color={colours.faint}
          aria-label={t(isHere ? 'viewer.opening' : 'viewer.downloading')}
        />
      </View>
    );
  }
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.cover]}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {file.outOfReach ? (
        <EmptyState
          icon="cloud-download-outline"
          title={t('viewer.offline')}
          hint={t('viewer.offlineHint')}
          action={{ label: t('common.retry'), onPress: file.retry }}
        />
      ) : stage === 'failed' ? (
        <EmptyState
          error
          icon="file-alert-outline"
          title={t('viewer.failed')}
          hint={t('viewer.failedHint')}
          action={{ label: t('common.retry'), onPress: onReopen }}
        />
      ) : (
        <PasswordPrompt
          wrong={stage === 'wrongPassword'}
          onSubmit={onPassword}
        />
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  waiting: { justifyContent: 'center' },
  cover: { backgroundColor: colours.page },
  content: { flexGrow: 1 },
}));

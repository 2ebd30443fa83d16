import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGist } from '../../components/resolutions/useGist';
import { useToTranscribe } from '../../components/resolutions/useToTranscribe';
import { EmptyState, ListRow, Screen } from '../../components/ui';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useDates } from '../../i18n';
import type { ScreenProps } from '../screenSet';

export function ToTranscribeScreen({
  navigation,
}: ScreenProps<'ToTranscribe'>) {
  const { t } = useTranslation();
  const { records } = useWorkspace();
  const { bottom } = useSafeAreaInsets();
  const dates = useDates();
  const gist = useGist();
  const waiting = useToTranscribe();
  return (
    <Screen
      scroll={false}
      title={t('resolutions.transcript.title')}
      onBack={navigation.goBack}
    >
      {waiting.length === 0 ? (
        <EmptyState
          icon="check-all"
          title={t('resolutions.transcript.none')}
          hint={t('resolutions.transcript.noneHint')}
        />
      ) : (
        <FlashList
          data={waiting}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ paddingBottom: bottom }}
          renderItem={({ item }) => {
            const { what, who } = gist(item);
            const when = dates.dayAndTime(item.createdAt);
            return (
              <ListRow
                chevron
                icon={item.audioKey ? 'microphone-outline' : 'draw'}
                title={records.get('document', item.documentId)?.title ?? what}
                subtitle={`${what} · ${when}${who && `\n${who}`}`}
                onPress={() =>
                  navigation.navigate('ResolutionDetail', {
                    resolutionId: item.id,
                  })
                }
              />
            );
          }}
        />
      )}
    </Screen>
  );
}

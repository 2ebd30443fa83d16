import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InstructionView } from '../../components/resolutions/InstructionView';
import { ResolutionProgress } from '../../components/resolutions/ResolutionProgress';
import { ShareSlipButton } from '../../components/resolutions/ShareSlipButton';
import { TranscriptForm } from '../../components/resolutions/TranscriptForm';
import { SaveAsTemplateButton } from '../../components/templates/SaveAsTemplateButton';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Notice,
  Screen,
  Skeleton,
} from '../../components/ui';
import type { Doc } from '../../domain/records/document';
import type { Resolution } from '../../domain/records/resolution';
import { needsTranscript } from '../../domain/resolutions/transcript';
import { useArchivedRecord } from '../../hooks/useArchivedRecord';
import { useNames } from '../../hooks/useContacts';
import { useGo } from '../../hooks/useGo';
import { useChildren, useMe, useRecord } from '../../hooks/useRecords';
import { useDates } from '../../i18n';
import type { ScreenProps } from '../screenSet';

export function ResolutionDetailScreen({
  navigation,
  route,
}: ScreenProps<'ResolutionDetail'>) {
  const { t } = useTranslation();
  const { record: resolution, loading } = useArchivedRecord(
    'resolution',
    route.params.resolutionId,
  );
  const document = useRecord('document', resolution?.documentId);

  return resolution && document ? (
    <Detail key={resolution.id} resolution={resolution} document={document} />
  ) : (
    <Screen title={t('resolutions.title')} onBack={navigation.goBack}>
      {loading ? (
        <Skeleton cards={2} />
      ) : (
        <EmptyState
          icon="file-remove-outline"
          title={t('resolutions.detail.missing')}
          hint={t('resolutions.detail.missingHint')}
        />
      )}
    </Screen>
  );
}

interface DetailProps {
  resolution: Resolution;
  document: Doc;
}

function Detail({ resolution, document }: DetailProps) {
  const { t } = useTranslation();
  const go = useGo();
  const dates = useDates();
  const names = useNames();
  const { id, authorId, createdAt, inkKey, audioKey, transcript } = resolution;
  const mayType = useMe().role === 'assistant' && !!(inkKey ?? audioKey);
  const [awaited] = useState(mayType && needsTranscript(resolution));
  const [typing, setTyping] = useState(awaited);
  const rival = useChildren('resolution', document.id).find(
    other =>
      other.id === resolution.differsFromId || other.differsFromId === id,
  );

  return (
    <Screen
      title={t('resolutions.title')}
      subtitle={`${names([authorId])} · ${dates.dayAndTime(createdAt)}`}
      onBack={go.goBack}
      actions={
        (resolution.text.trim() !== '' || !!transcript) &&
        !typing && <SaveAsTemplateButton from={{ entity: 'resolution', id }} />
      }
      footer={
        !typing && (
          <ShareSlipButton resolution={resolution} document={document} />
        )
      }
    >
      {rival && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={t('resolutions.detail.differs')}
          action={{
            label: t('resolutions.detail.showOther'),
            onPress: () => go.setParams({ resolutionId: rival.id }),
          }}
        />
      )}
      <Card flush>
        <ListRow
          chevron
          icon="file-document-outline"
          title={document.title}
          subtitle={`${document.number} · ${document.sender}`}
          onPress={() => go.push('DocumentViewer', { documentId: document.id })}
        />
      </Card>
      <InstructionView
        record={typing ? { ...resolution, transcript: null } : resolution}
      />
      {typing ? (
        <TranscriptForm
          resolution={resolution}
          onSaved={awaited ? go.goBack : () => setTyping(false)}
        />
      ) : (
        mayType && (
          <Button
            variant="outline"
            icon="keyboard-outline"
            label={t(`resolutions.transcript.${transcript ? 'edit' : 'add'}`)}
            onPress={() => setTyping(true)}
          />
        )
      )}
      {!typing && <ResolutionProgress resolutionId={id} />}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Resolution } from '../../domain/records/resolution';
import { clipOf } from '../../domain/resolutions/form';
import { useRecord } from '../../hooks/useRecords';
import { makeStyles } from '../../theme';
import { StoredInkView } from '../ink/StoredInkView';
import { Card, Icon, Row, Txt } from '../ui';
import { VoicePlayer } from '../voice/VoicePlayer';

interface Props {
  record: Pick<
    Resolution,
    'inkKey' | 'audioKey' | 'audioInfo' | 'transcript' | 'transcriptBy'
  >;
}

/** What was written by hand and said, with the assistant's typed text beside it. */
export function InkAndVoice({ record }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const typist = useRecord('contact', record.transcriptBy);
  const clip = clipOf(record);
  if (!record.inkKey && !clip && !record.transcript) {
    return null;
  }
  return (
    <View style={styles.parts}>
      {record.inkKey ? <StoredInkView inkKey={record.inkKey} /> : null}
      {clip && (
        <Card style={styles.voice}>
          <VoicePlayer clip={clip} />
        </Card>
      )}
      {record.transcript ? (
        <Card>
          <Row>
            <Icon name="account-edit-outline" size={18} tone="faint" />
            <Txt size="caption" tone="faint" style={styles.typist}>
              {typist
                ? t('resolutions.transcript.by', { name: typist.name })
                : t('resolutions.transcript.byAssistant')}
            </Txt>
          </Row>
          <Txt selectable>{record.transcript}</Txt>
        </Card>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  parts: { gap: space.gap },
  voice: { padding: space.gap, paddingRight: space.xs },
  typist: { flex: 1 },
}));

import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import type { Doc } from '../../domain/records/document';
import { wordsOf } from '../../domain/resolutions/form';
import { EMPTY_POINT } from '../../domain/templates/applyTemplate';
import { firstBlank } from '../../domain/templates/placeholders';
import { makeStyles } from '../../theme';
import { Aside } from '../documents/Aside';
import { Guarded } from '../documents/Guarded';
import { ExecutorPicker } from '../pickers/ExecutorPicker';
import {
  Button,
  IconButton,
  Notice,
  Row,
  useSideways,
  useTextScale,
} from '../ui';
import { useResolutionForm } from './useResolutionForm';
import { VoiceField } from './VoiceField';

interface Props {
  document: Doc;
  /** Also called after Save. What was said stays in the document's autosave. */
  onClose(): void;
  onEdit(): void;
}

/** With large text all but Save scrolls. On a phone on its side the panel has a column of its own. */
const MOST_OF_WINDOW = { below: 0.42, beside: 0.7 };

/** Takes the place of the viewer's buttons, and records from the moment it shows. The document stays readable. */
export function DictatePanel({ document, onClose, onEdit }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const share = MOST_OF_WINDOW[useSideways() ? 'beside' : 'below'];
  const roomy = useTextScale() < 1.5;
  const control = useResolutionForm({ document, dictate: true });
  const { form, change, dictation, fault, status } = control;
  const [first = EMPTY_POINT, ...others] = form.points;
  const { text } = wordsOf(form);
  const alsoSent = [text, form.strokes.length > 0 && t('resolutions.ink.title')]
    .filter(Boolean)
    .join(' · ');

  async function edit() {
    if (await dictation.stop()) {
      onClose();
      onEdit();
    }
  }

  async function save() {
    if (firstBlank(text)) {
      await edit();
    } else if ((await control.save()) === 'saved') {
      onClose();
    }
  }

  return (
    <Guarded
      role="group"
      aria-label={t('resolutions.voice.dictate')}
      style={styles.panel}
    >
      <ScrollView
        style={{ maxHeight: height * share }}
        contentContainerStyle={styles.panel}
      >
        <VoiceField control={control} />
        {status === 'failed' && (
          <Notice tone="danger" message={t('resolutions.editor.notSaved')} />
        )}
        {fault && <Notice tone="danger" message={fault.message} />}
        {alsoSent ? (
          <Aside icon="pencil-outline" lines={2}>
            {alsoSent}
          </Aside>
        ) : null}
        <ExecutorPicker
          scroll
          value={first.executorIds}
          onChange={executorIds =>
            change({ points: [{ ...first, executorIds }, ...others] })
          }
        />
      </ScrollView>
      <Row>
        <IconButton
          icon="close"
          label={t('resolutions.voice.closeDictation')}
          style={styles.side}
          onPress={onClose}
        />
        <Button
          icon={roomy ? 'check' : undefined}
          label={t('common.save')}
          busy={control.saving}
          style={styles.save}
          onPress={save}
        />
        <IconButton
          icon="pencil-outline"
          label={t('resolutions.voice.openEditor')}
          style={styles.side}
          onPress={edit}
        />
      </Row>
      {control.studio}
    </Guarded>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  panel: { gap: space.gap },
  save: { flex: 1, minHeight: 56, paddingHorizontal: space.sm },
  side: { height: 56, backgroundColor: colours.field },
}));

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { drawingOf } from '../../domain/marks/drawing';
import { geometryOf } from '../../domain/marks/geometry';
import type { Annotation } from '../../domain/records/annotation';
import { useWorkspace } from '../../hooks/useWorkspace';
import { PHOTO_TYPE } from '../../services/photo';
import { makeStyles } from '../../theme';
import { deleteMark } from '../../usecases/annotations/markEdits';
import { MediaPicture } from '../assignments/MediaPicture';
import { IconButton, Sheet, Txt } from '../ui';
import { VoicePlayer } from '../voice/VoicePlayer';
import { NoteSheet } from './NoteSheet';
import { useByline } from './useByline';
import type { Marking } from './useMarking';

interface Props {
  marking: Marking;
  mark: Annotation;
}

/** Who made the mark that is picked, what it holds, and what can be done with it. */
export function SelectedMark({ marking, mark }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const workspace = useWorkspace();
  const byline = useByline();
  const [sheet, setSheet] = useState<'note' | 'photo'>();
  const figure = useMemo(() => geometryOf(mark)?.figure, [mark]);
  const isDrawn = useMemo(() => !!figure && !!drawingOf(figure), [figure]);
  const { id, type, text, mediaKey } = mark;
  const name = t(`viewer.tools.${type}`);
  const close = () => setSheet(undefined);
  const remove = () => {
    marking.select();
    marking.showFailure(
      marking.history.record(() => deleteMark(workspace, mark)),
    );
  };

  return (
    <>
      <View style={styles.row}>
        <View style={styles.words}>
          <Txt role="status" size="small" bold>
            {name}
          </Txt>
          <Txt size="caption" tone="faint">
            {byline(mark)}
          </Txt>
        </View>
        {type === 'photo' && mediaKey && (
          <IconButton
            icon="arrow-expand"
            size={22}
            label={t('viewer.marks.viewPhoto')}
            onPress={() => setSheet('photo')}
          />
        )}
        {marking.mayChange && (
          <>
            <IconButton
              icon="comment-edit-outline"
              size={22}
              label={t(text ? 'viewer.marks.editNote' : 'viewer.marks.addNote')}
              onPress={() => setSheet('note')}
            />
            <IconButton
              icon="cursor-move"
              size={22}
              label={t('viewer.marks.move')}
              disabled={!isDrawn}
              onPress={() => marking.setMode({ selectedId: id, moving: true })}
            />
            <IconButton
              icon="delete-outline"
              tone="danger"
              label={t('viewer.marks.remove')}
              onPress={remove}
            />
          </>
        )}
        <IconButton
          icon="close"
          label={t('viewer.marks.deselect')}
          onPress={() => marking.select()}
        />
      </View>
      {!isDrawn && (
        <Txt size="small" tone="faint" style={styles.below}>
          {t('viewer.marks.unplaced')}
        </Txt>
      )}
      {text ? (
        <ScrollView style={styles.note} tabIndex={0}>
          <Txt size="small" style={styles.below}>
            {text}
          </Txt>
        </ScrollView>
      ) : null}
      {type === 'audio' && mediaKey && (
        <VoicePlayer
          label={name}
          clip={{
            audioKey: mediaKey,
            audioInfo: figure?.kind === 'audio' ? figure.audioInfo : undefined,
          }}
        />
      )}
      {sheet === 'note' && (
        <NoteSheet
          note={text}
          onSave={note => marking.change(mark, { text: note })}
          onClose={close}
        />
      )}
      {sheet === 'photo' && mediaKey && (
        <Sheet title={name} onClose={close}>
          <MediaPicture file={{ mediaKey, name, type: PHOTO_TYPE }} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  words: { flexGrow: 1, flexBasis: 110, paddingLeft: space.sm },
  note: { maxHeight: 96, flexGrow: 0 },
  below: { paddingHorizontal: space.sm, paddingBottom: space.sm },
}));

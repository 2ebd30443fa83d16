import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tallyRun } from '../../domain/run';
import { useMe, useSlice } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { makeStyles, tonesOf, useLook } from '../../theme';
import { documentsIn } from '../../usecases/documents/followRun';
import { Button, Icon, ListRow, Screen, Section, Txt } from '../ui';
import type { TopBarProps } from '../ui/TopBar';
import { Guarded } from './Guarded';
import { RESULT_LOOKS } from './looks';
import type { ReadingControl } from './useReading';

/** More than these are reached by going through the rest. */
const LISTED = 20;

interface Props extends Pick<TopBarProps, 'onBack' | 'leading'> {
  ids: readonly string[];
  control: ReadingControl;
}

/** The end of a run: what was done, and what was skipped. */
export function RunSummary({ ids, control, ...bar }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const look = useLook();
  const workspace = useWorkspace();
  useSlice(records => records.revision('document'));
  const documents = documentsIn(workspace, ids);
  const { results, left } = tallyRun(documents, useMe().role);
  const [first] = left;
  const count = documents.length;
  const tones = tonesOf(look.colours[first ? 'faint' : 'brand'], look);

  return (
    <Screen
      pane
      {...bar}
      maxWidth={560}
      title={t('documents.run.title')}
      footer={
        <Guarded style={styles.buttons}>
          {first && (
            <Button
              grow
              variant="outline"
              icon="play"
              label={t('documents.run.resume')}
              onPress={() => control.show(first.id)}
            />
          )}
          <Button grow label={t('common.done')} onPress={control.leave} />
        </Guarded>
      }
    >
      <View style={styles.verdict}>
        <View style={[styles.disc, { backgroundColor: tones.wash }]}>
          <Icon
            name={first ? 'progress-check' : 'check-all'}
            size={40}
            colour={tones.icon}
          />
        </View>
        <Txt role="heading" aria-level={2} size="headline" centred>
          {first
            ? t('documents.run.progress', { done: count - left.length, count })
            : t('documents.run.allDone')}
        </Txt>
      </View>
      {results.length > 0 && (
        <Section rows>
          {results.map(([result, times]) => (
            <ListRow
              key={result}
              leading={
                <Icon
                  name={RESULT_LOOKS[result].icon}
                  tone={RESULT_LOOKS[result].tone}
                />
              }
              title={t(`documents.result.${result}`)}
              trailing={<Txt size="title">{times}</Txt>}
            />
          ))}
        </Section>
      )}
      {first && (
        <Section rows title={`${t('documents.run.left')} · ${left.length}`}>
          {left.slice(0, LISTED).map(({ id, title, number, sender }) => (
            <ListRow
              key={id}
              chevron
              title={title}
              aria-label={`${number} ${title}`}
              subtitle={`${number} · ${sender}`}
              onPress={() => control.show(id)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  verdict: { alignItems: 'center', gap: space.gap, paddingVertical: space.md },
  disc: { padding: space.md, borderRadius: radius.round },
}));

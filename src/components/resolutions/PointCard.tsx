import { useTranslation } from 'react-i18next';
import { countCharacters } from '../../domain/characters';
import { LIMITS } from '../../domain/limits';
import type { Point } from '../../domain/records/resolution';
import { makeStyles } from '../../theme';
import { DuePicker } from '../pickers/DuePicker';
import { ExecutorPicker } from '../pickers/ExecutorPicker';
import { TemplateField } from '../templates/TemplateField';
import type { Templating } from '../templates/useTemplating';
import { Card, IconButton, Row, Txt } from '../ui';

interface Props {
  templating: Templating;
  index: number;
  point: Point;
  error?: string;
  onChange(changes: Partial<Point>): void;
  /** Absent for the only point, which is then a plain form with no number. */
  onRemove?(): void;
}

export function PointCard({
  templating,
  index,
  point,
  error,
  onChange,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const number = index + 1;
  const name = t('resolutions.editor.point', { number });
  const used = countCharacters(point.text.trim());
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row>
        <Txt size="small" bold style={styles.name}>
          {onRemove ? name : t('templates.text')}
        </Txt>
        <Txt size="caption" tone={used > LIMITS.text ? 'danger' : 'faint'}>
          {`${used} / ${LIMITS.text}`}
        </Txt>
        {onRemove && (
          <IconButton
            icon="close"
            size={20}
            tone="faint"
            label={t('resolutions.editor.removePoint', { number })}
            style={styles.remove}
            onPress={onRemove}
          />
        )}
      </Row>
      <TemplateField
        templating={templating}
        index={index}
        caption={null}
        placeholder={t('resolutions.editor.placeholder')}
        error={error}
        style={styles.text}
        {...(index > 0 && {
          label: t('resolutions.editor.pointText', { number }),
        })}
      />
      <ExecutorPicker
        value={point.executorIds}
        onChange={executorIds => onChange({ executorIds })}
      />
      <DuePicker value={point.dueAt} onChange={dueAt => onChange({ dueAt })} />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { padding: space.gap },
  name: { flex: 1 },
  text: { minHeight: 68 },
  remove: { marginVertical: -space.gap, marginRight: -space.sm },
}));

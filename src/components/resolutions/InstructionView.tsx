import { useTranslation } from 'react-i18next';
import { pointsOf } from '../../domain/instruction';
import type { Instruction, Resolution } from '../../domain/records/resolution';
import { useNames } from '../../hooks/useContacts';
import { useDates } from '../../i18n';
import { Card, Row, Tag, Txt } from '../ui';
import { InkAndVoice } from './InkAndVoice';

/** A resolution or a draft, to read and hear. */
export function InstructionView({
  record,
}: {
  record: Instruction & Pick<Resolution, 'transcript'>;
}) {
  const { t } = useTranslation();
  const dates = useDates();
  const names = useNames();
  const points = pointsOf(record);
  return (
    <>
      {points.map(({ text, executorIds, dueAt }, index) =>
        text || dueAt || executorIds.length > 0 ? (
          <Card key={index}>
            {points.length > 1 && (
              <Txt size="small" bold tone="faint">
                {t('resolutions.editor.point', { number: index + 1 })}
              </Txt>
            )}
            {text ? <Txt selectable>{text}</Txt> : null}
            {(dueAt || executorIds.length > 0) && (
              <Row wrap>
                {executorIds.map((id, nth) => (
                  <Tag
                    key={id}
                    icon={nth === 0 ? 'star' : 'account-outline'}
                    tone={nth === 0 ? 'brand' : 'faint'}
                    label={
                      nth === 0 && executorIds.length > 1
                        ? `${names([id])}, ${t('resolutions.responsible')}`
                        : names([id])
                    }
                  />
                ))}
                {dueAt && (
                  <Tag
                    icon="calendar-outline"
                    label={t('resolutions.due', { date: dates.full(dueAt) })}
                  />
                )}
              </Row>
            )}
          </Card>
        ) : null,
      )}
      <InkAndVoice record={record} />
    </>
  );
}

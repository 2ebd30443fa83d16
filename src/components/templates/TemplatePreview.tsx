import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Point } from '../../domain/records/resolution';
import { useNames } from '../../hooks/useContacts';
import { useDates } from '../../i18n';
import { useLook } from '../../theme';
import { Card, Section, Txt } from '../ui';

export function TemplatePreview({ points }: { points: readonly Point[] }) {
  const { t } = useTranslation();
  const { colours } = useLook();
  const names = useNames();
  const dates = useDates();
  return (
    <Section title={t('templates.preview')}>
      <Card edge={colours.review}>
        {points.map(({ text, executorIds, dueAt }, index) => (
          <View key={index}>
            <Txt
              tone={text ? 'text' : 'faint'}
            >{`${points.length > 1 ? `${index + 1}. ` : ''}${text || '…'}`}</Txt>
            {(executorIds.length > 0 || dueAt) && (
              <Txt size="small" tone="faint">
                {[names(executorIds), dueAt && dates.weekday(dueAt)]
                  .filter(Boolean)
                  .join(' · ')}
              </Txt>
            )}
          </View>
        ))}
      </Card>
    </Section>
  );
}

import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { byPage } from '../../domain/marks/order';
import type { Annotation } from '../../domain/records/annotation';
import { ListRow, Sheet } from '../ui';
import { TOOL_ICONS } from './toolIcons';
import { useByline } from './useByline';

interface Props {
  marks: readonly Annotation[];
  onPick(markId: string): void;
  onClose(): void;
}

const EXCERPT = 140;

/** Every mark, also those that cannot be drawn. It is how a screen reader reaches them. */
export function MarkListSheet({ marks, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const byline = useByline();
  const sorted = useMemo(() => [...marks].sort(byPage), [marks]);
  const describe = (mark: Annotation) => {
    const words = [...(mark.text ?? mark.quote ?? '')];
    const excerpt =
      words.slice(0, EXCERPT).join('') + (words.length > EXCERPT ? '…' : '');
    return [excerpt, byline(mark)].filter(Boolean).join('\n');
  };
  return (
    <Sheet
      title={t('viewer.marks.list')}
      scroll={false}
      flush
      onClose={onClose}
    >
      <FlashList
        data={sorted}
        keyExtractor={mark => mark.id}
        renderItem={({ item: mark }) => (
          <ListRow
            icon={TOOL_ICONS[mark.type]}
            title={t('viewer.marks.onPage', {
              tool: t(`viewer.tools.${mark.type}`),
              page: mark.page,
            })}
            subtitle={describe(mark)}
            onPress={() => {
              onPick(mark.id);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}

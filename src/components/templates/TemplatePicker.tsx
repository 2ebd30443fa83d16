import { useTranslation } from 'react-i18next';
import { shorten } from '../../domain/characters';
import { summarise } from '../../domain/instruction';
import type { Template, TemplateKind } from '../../domain/records/template';
import {
  applyTemplate,
  templatePointsOf,
  type Setting,
} from '../../domain/templates/applyTemplate';
import { SearchSheet } from '../pickers/SearchSheet';
import { useWhoAndWhen } from '../resolutions/useGist';
import { EmptyState, ListRow } from '../ui';
import { NoTemplates } from './NoTemplates';

interface Props {
  kind: TemplateKind;
  templates: readonly Template[];
  setting: Setting;
  onPick(template: Template): void;
  onClose(): void;
}

const wordsOf = (template: Template) => [
  template.name,
  ...templatePointsOf(template).map(point => point.body),
];

export function TemplatePicker({
  kind,
  templates,
  setting,
  onPick,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const whoAndWhen = useWhoAndWhen();
  function describe(template: Template) {
    const whole = summarise(applyTemplate(template, setting).points);
    return `${shorten(whole.text, 140)}\n${whoAndWhen(whole)}`.trim();
  }
  return (
    <SearchSheet
      title={t('templates.title')}
      searchLabel={t('templates.find')}
      items={templates}
      wordsOf={wordsOf}
      onClose={onClose}
      empty={
        templates.length > 0 ? (
          <EmptyState
            icon="text-box-search-outline"
            title={t('templates.noMatch')}
            hint={t('templates.noMatchHint')}
          />
        ) : (
          <NoTemplates kind={kind} />
        )
      }
      renderItem={template => (
        <ListRow
          title={template.name}
          subtitle={describe(template)}
          icon={template.pinned ? 'pin' : 'text-box-outline'}
          onPress={() => onPick(template)}
        />
      )}
    />
  );
}

import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { TemplateKind } from '../domain/records/template';
import type { Setting, Subject } from '../domain/templates/applyTemplate';
import { rankTemplates } from '../domain/templates/ranking';
import { datesIn, useDates } from '../i18n';
import { readTemplateUse } from '../usecases/templates/noteTemplateUse';
import { useAll } from './useRecords';
import { useWorkspace } from './useWorkspace';

/** The desk's templates of one kind, the likeliest first. A use reorders them for the next form, not this one. */
export function useTemplates(kind: TemplateKind, sender?: string) {
  const workspace = useWorkspace();
  const all = useAll('template');
  return useMemo(
    () =>
      rankTemplates(
        all.filter(template => template.kind === kind),
        readTemplateUse(workspace),
        sender,
      ),
    [all, kind, sender, workspace],
  );
}

export function useTemplateSetting(): (document?: Subject) => Setting {
  const { t } = useTranslation();
  const dates = useDates();
  const workspace = useWorkspace();
  return useCallback(
    document => ({
      document,
      now: workspace.now(),
      nameOf: id => workspace.records.get('contact', id)?.name,
      spell: (date, language) =>
        (language ? datesIn(language) : dates).full(date),
      labelOf: name => t(`templates.placeholder.${name}`).toLowerCase(),
    }),
    [dates, t, workspace],
  );
}

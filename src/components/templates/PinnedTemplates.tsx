import { useTranslation } from 'react-i18next';
import { summarise } from '../../domain/instruction';
import type { Doc } from '../../domain/records/document';
import type { Template } from '../../domain/records/template';
import { applyTemplate } from '../../domain/templates/applyTemplate';
import { byTemplateOrder } from '../../domain/templates/ranking';
import { useNames } from '../../hooks/useContacts';
import { useAll, useMe } from '../../hooks/useRecords';
import { useTemplateSetting } from '../../hooks/useTemplates';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useDates } from '../../i18n';
import { resolveByTemplate } from '../../usecases/templates/resolveByTemplate';
import { useBatch } from '../documents/useBatch';
import { Pill, useToast } from '../ui';

interface Props {
  /** The open document, or a selection. */
  documents: readonly Doc[];
  /** Opens the resolution editor on a template that needs filling in. */
  onEdit(document: Doc, templateId: string): void;
}

/** Pills for a row. They keep the order of Settings, so that each is always in the same place. */
export function PinnedTemplates({ documents, onEdit }: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { role } = useMe();
  const names = useNames();
  const dates = useDates();
  const toast = useToast();
  const batch = useBatch();
  const settingFor = useTemplateSetting();
  const pinned = useAll('template')
    .filter(template => template.pinned && template.kind === 'resolution')
    .sort(byTemplateOrder);
  const reviews = documents.filter(
    ({ purpose, status }) => purpose === 'review' && status !== 'done',
  );
  const [first] = reviews;

  const fill = (template: Template, document: Doc) =>
    applyTemplate(template, settingFor(document));
  // An assistant only ever prepares a draft, which takes the editor.
  const isReady = (template: Template) =>
    role === 'manager' &&
    reviews.some(document => !fill(template, document).gap);

  function describe(template: Template, done: readonly Doc[]): string {
    const issued = done.map(document =>
      summarise(fill(template, document).points),
    );
    const to = names(issued[0]?.executorIds ?? []);
    const [dueAt, ...otherDates] = new Set(
      issued.map(resolution => resolution.dueAt),
    );
    const what =
      dueAt && otherDates.length === 0
        ? t('templates.issuedBy', { names: to, date: dates.weekday(dueAt) })
        : t('templates.issued', { names: to });
    return done.length === 1
      ? what
      : t('templates.issuedMany', { count: done.length, what });
  }

  function apply(template: Template, document: Doc) {
    if (isReady(template)) {
      void batch(
        () =>
          resolveByTemplate(workspace, template.id, documents, each =>
            fill(template, each),
          ),
        done => describe(template, done),
      );
    } else if (reviews.length === 1) {
      onEdit(document, template.id);
    } else {
      toast(t('templates.incomplete', { name: template.name }));
    }
  }

  return (
    first &&
    pinned.map(template => (
      <Pill
        key={template.id}
        label={template.name}
        icon={isReady(template) ? 'lightning-bolt' : undefined}
        accessibilityHint={
          isReady(template) ? t('templates.pinnedReady') : undefined
        }
        onPress={() => apply(template, first)}
      />
    ))
  );
}

import { useTranslation } from 'react-i18next';
import type { TemplateKind } from '../../domain/records/template';
import { STARTER_TEMPLATES } from '../../domain/templates/starterTemplates';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useLanguage } from '../../i18n';
import { addTemplates } from '../../usecases/templates/addTemplates';
import { EmptyState } from '../ui';
import { useSaving } from '../ui/useSaving';

/** The empty state, which offers the starter set in the user's language. */
export function NoTemplates({ kind }: { kind: TemplateKind }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { attempt } = useSaving();
  const starters = STARTER_TEMPLATES[useLanguage()].filter(
    template => template.kind === kind,
  );
  return (
    <EmptyState
      icon="text-box-multiple-outline"
      title={t('templates.empty')}
      hint={t('templates.emptyHint')}
      action={{
        label: t('templates.addStarters', { count: starters.length }),
        onPress: () => attempt(() => addTemplates(workspace, starters)),
      }}
    />
  );
}

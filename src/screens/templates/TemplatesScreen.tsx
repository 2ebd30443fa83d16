import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoTemplates } from '../../components/templates/NoTemplates';
import { TemplateMenu } from '../../components/templates/TemplateMenu';
import { TemplateRow } from '../../components/templates/TemplateRow';
import {
  Button,
  Pill,
  PillRow,
  Screen,
  Section,
  Skeleton,
} from '../../components/ui';
import {
  templateKindSchema,
  type TemplateKind,
} from '../../domain/records/template';
import { byTemplateOrder } from '../../domain/templates/ranking';
import { useAll } from '../../hooks/useRecords';
import { useSaving } from '../../components/ui/useSaving';
import { useSignal } from '../../hooks/useSignal';
import { useWorkspace } from '../../hooks/useWorkspace';
import { editTemplate } from '../../usecases/templates/editTemplate';
import type { ScreenProps } from '../screenSet';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { attempt } = useSaving();
  const { loaded, online } = useSignal(workspace.sync.summary);
  const [kind, setKind] = useState<TemplateKind>('resolution');
  const [menuFor, setMenuFor] = useState<string>();
  const all = [...useAll('template')].sort(byTemplateOrder);
  const templates = all.filter(template => template.kind === kind);
  const chosen = templates.find(({ id }) => id === menuFor);
  return (
    <Screen
      title={t('templates.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="plus"
          label={t('templates.new')}
          onPress={() => navigation.navigate('TemplateEditor', { kind })}
        />
      }
    >
      <PillRow>
        {templateKindSchema.options.map(option => (
          <Pill
            key={option}
            label={t(`templates.kind.${option}`)}
            selected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </PillRow>
      {templates.length > 0 ? (
        <Section rows>
          {templates.map(template => (
            <TemplateRow
              key={template.id}
              template={template}
              onEdit={() =>
                navigation.navigate('TemplateEditor', {
                  templateId: template.id,
                })
              }
              onPin={() =>
                attempt(() =>
                  editTemplate(workspace, template.id, {
                    pinned: !template.pinned,
                  }),
                )
              }
              onMore={() => setMenuFor(template.id)}
            />
          ))}
        </Section>
      ) : !loaded && online ? (
        <Skeleton />
      ) : (
        <NoTemplates kind={kind} />
      )}
      {chosen && (
        <TemplateMenu
          template={chosen}
          ordered={templates}
          onClose={() => setMenuFor(undefined)}
        />
      )}
    </Screen>
  );
}

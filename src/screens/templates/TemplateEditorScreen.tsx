import { addDays } from 'date-fns/addDays';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { TemplatePointCard } from '../../components/templates/TemplatePointCard';
import { TemplatePreview } from '../../components/templates/TemplatePreview';
import {
  Button,
  DiscardGuard,
  Field,
  Notice,
  Row,
  Screen,
  Section,
  ToggleRow,
  useToast,
} from '../../components/ui';
import { LIMITS } from '../../domain/limits';
import { applyTemplate } from '../../domain/templates/applyTemplate';
import {
  fieldsOf,
  problemsOf,
  type TemplateForm,
} from '../../domain/templates/templateForm';
import { useRecord } from '../../hooks/useRecords';
import { useSaving } from '../../components/ui/useSaving';
import { useTemplateSetting } from '../../hooks/useTemplates';
import { useWorkspace } from '../../hooks/useWorkspace';
import { saveTemplate } from '../../usecases/templates/saveTemplate';
import { startTemplateForm } from '../../usecases/templates/startTemplateForm';
import type { ScreenProps } from '../screenSet';

export function TemplateEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'TemplateEditor'>) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const toast = useToast();
  const { saving, attempt } = useSaving();
  const template = useRecord('template', params.templateId);
  const settingFor = useTemplateSetting();
  const [opened] = useState(() =>
    startTemplateForm(workspace, params, settingFor),
  );
  const [form, setForm] = useState(opened);
  const [tried, setTried] = useState(false);
  const leaving = useRef(false);
  const scroller = useRef<ScrollView>(null);
  const change = (fields: Partial<TemplateForm>) =>
    setForm({ ...form, ...fields });

  const now = workspace.now();
  const setting = settingFor({
    number: t('templates.sample.number'),
    title: t('templates.sample.title'),
    sender: t('templates.sample.sender'),
    receivedAt: now.toISOString(),
    dueAt: addDays(now, 7).toISOString(),
  });
  const preview = applyTemplate(fieldsOf(form), setting);
  const problems = problemsOf(form);
  const say = (
    problem?: NonNullable<
      typeof problems.name | (typeof problems.points)[number]
    >,
  ) =>
    tried && problem
      ? t(`templates.problem.${problem}`, { limit: LIMITS.templateName })
      : undefined;

  async function save() {
    setTried(true);
    if (problems.name || problems.points.some(Boolean)) {
      scroller.current?.scrollTo({ y: 0 });
    } else if (
      await attempt(() =>
        saveTemplate(workspace, params.templateId, opened, form),
      )
    ) {
      leaving.current = true;
      toast(t('templates.saved'));
      navigation.goBack();
    }
  }

  const { points } = form;
  const resolution = form.kind === 'resolution';
  return (
    <Screen
      title={t(params.templateId ? 'templates.edit' : 'templates.new')}
      onClose={navigation.goBack}
      scrollProps={{ ref: scroller }}
      footer={
        <Row wrap>
          {resolution && points.length < LIMITS.points && (
            <Button
              grow
              variant="outline"
              icon="plus"
              label={t('templates.addPoint')}
              onPress={() => change({ points: [...points, { body: '' }] })}
            />
          )}
          <Button
            grow
            icon="check"
            label={t('common.save')}
            busy={saving}
            onPress={save}
          />
        </Row>
      }
    >
      <DiscardGuard dirty={form !== opened} leaving={leaving} />
      {params.templateId && !template && (
        <Notice tone="warning" message={t('templates.gone')} />
      )}
      <Field
        label={t('templates.name')}
        value={form.name}
        error={say(problems.name)}
        onChangeText={name => change({ name })}
      />
      <TemplatePreview points={preview.points} />
      {points.map((point, index) => (
        <TemplatePointCard
          key={index}
          point={point}
          number={points.length > 1 ? index + 1 : undefined}
          error={say(problems.points[index])}
          onChange={changed =>
            change({
              points: points.map((other, nth) =>
                nth === index ? changed : other,
              ),
            })
          }
          onRemove={() =>
            change({ points: points.filter((_, nth) => nth !== index) })
          }
        />
      ))}
      {resolution && (
        <Section rows>
          <ToggleRow
            icon="pin-outline"
            title={t('templates.pinned')}
            subtitle={t(
              preview.gap
                ? 'templates.pinnedIncomplete'
                : 'templates.pinnedReady',
            )}
            value={form.pinned}
            onChange={pinned => change({ pinned })}
          />
        </Section>
      )}
    </Screen>
  );
}

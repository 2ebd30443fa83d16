import { addDays } from 'date-fns/addDays';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AddPointButton } from '../../components/templates/AddPointButton';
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
  const nameInput = useRef<TextInput>(null);
  const [focus, setFocus] = useState<{ index: number }>();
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
    const faulty = problems.points.findIndex(Boolean);
    if (problems.name) {
      nameInput.current?.focus();
    } else if (faulty >= 0) {
      setFocus({ index: faulty });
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
  function addPoint() {
    change({ points: [...points, { body: '' }] });
    setFocus({ index: points.length });
  }

  return (
    <Screen
      title={t(params.templateId ? 'templates.edit' : 'templates.new')}
      onClose={navigation.goBack}
      footer={
        <Row wrap>
          {resolution && (
            <AddPointButton points={points.length} onPress={addPoint} />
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
        ref={nameInput}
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
          focus={focus?.index === index ? focus : undefined}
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

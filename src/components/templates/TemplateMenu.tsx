import { useTranslation } from 'react-i18next';
import { shorten } from '../../domain/characters';
import { LIMITS } from '../../domain/limits';
import type { Template } from '../../domain/records/template';
import { fieldsOf, formOf } from '../../domain/templates/templateForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { addTemplates } from '../../usecases/templates/addTemplates';
import { deleteTemplate } from '../../usecases/templates/deleteTemplate';
import { moveTemplate } from '../../usecases/templates/moveTemplate';
import { useUndoable } from '../documents/useUndoable';
import { ListRow, Sheet } from '../ui';
import { useSaving } from '../ui/useSaving';

interface Props {
  template: Template;
  /** The list that it is in. */
  ordered: readonly Template[];
  onClose(): void;
}

export function TemplateMenu({ template, ordered, onClose }: Props) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const undoable = useUndoable();
  const { attempt } = useSaving();
  const { id, name } = template;
  const index = ordered.indexOf(template);

  const move = (step: -1 | 1) =>
    attempt(() => moveTemplate(workspace, ordered, template, step));

  function duplicate() {
    onClose();
    const copy = {
      ...formOf(template),
      pinned: false,
      name: shorten(t('templates.copyOf', { name }), LIMITS.templateName),
    };
    void attempt(() => addTemplates(workspace, [fieldsOf(copy)]));
  }

  function remove() {
    onClose();
    void undoable(
      () => deleteTemplate(workspace, id),
      t('templates.deleted', { name }),
    );
  }

  return (
    <Sheet flush title={`${index + 1}. ${name}`} onClose={onClose}>
      <ListRow
        icon="arrow-up"
        title={t('templates.moveUp')}
        disabled={index === 0}
        onPress={() => move(-1)}
      />
      <ListRow
        icon="arrow-down"
        title={t('templates.moveDown')}
        disabled={index === ordered.length - 1}
        onPress={() => move(1)}
      />
      <ListRow
        icon="content-copy"
        title={t('templates.duplicate')}
        onPress={duplicate}
      />
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title={t('common.delete')}
        onPress={remove}
      />
    </Sheet>
  );
}

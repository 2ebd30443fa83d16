import { useTranslation } from 'react-i18next';
import type { Routes } from '../../config/routes';
import { useGo } from '../../hooks/useGo';
import { IconButton } from '../ui';

export function SaveAsTemplateButton({
  from,
}: Required<Pick<Routes['TemplateEditor'], 'from'>>) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <IconButton
      icon="text-box-plus-outline"
      label={t('templates.saveAs')}
      onPress={() => go.navigate('TemplateEditor', { from })}
    />
  );
}

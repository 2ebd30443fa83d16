import { useTranslation } from 'react-i18next';
import type { Purpose } from '../../domain/records/document';
import { Tag } from './Tag';

export function PurposeChip({ purpose }: { purpose: Purpose }) {
  const { t } = useTranslation();
  return <Tag tone={purpose} label={t(`common.purpose.${purpose}`)} />;
}

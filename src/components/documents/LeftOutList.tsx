import { useTranslation } from 'react-i18next';
import type { LeftOut } from '../../usecases/documents/batch';
import { ListRow, Section } from '../ui';

interface Props {
  title?: string;
  leftOut: readonly LeftOut[];
}

export function LeftOutList({ title, leftOut }: Props) {
  const { t } = useTranslation();
  return (
    <Section rows title={title}>
      {leftOut.map(({ document, reason }) => (
        <ListRow
          key={document.id}
          icon="alert-circle-outline"
          title={document.title}
          subtitle={`${document.number} · ${t(`documents.report.reason.${reason}`)}`}
        />
      ))}
    </Section>
  );
}

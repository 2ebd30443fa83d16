import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useRecords';
import { useSessionState } from '../../hooks/useSession';
import { Card, Row, Tag, Txt } from '../ui';

export function AccountCard() {
  const { t } = useTranslation();
  const { name, email, role } = useMe();
  const server = useSessionState('server');
  return (
    <Card>
      <Row spread wrap>
        <Txt size="title">{name}</Txt>
        <Tag tone="brand" label={t(`settings.role.${role}`)} />
      </Row>
      <Txt size="small" tone="secondary">
        {email}
      </Txt>
      <Txt size="caption" tone="faint">
        {t('settings.server', { server })}
      </Txt>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { useGo } from '../../hooks/useGo';
import { useMe } from '../../hooks/useRecords';
import { unlessHeld } from '../../store/tapGuard';
import { makeStyles } from '../../theme';
import { Button, IconButton, Notice, Row } from '../ui';
import type { MenuItem } from './MenuSheet';
import type { DocumentActions } from './useDocumentActions';

export function OtherActions({ actions }: { actions: DocumentActions }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const go = useGo();
  const { role } = useMe();
  const { main, others, comment } = actions;
  const press = (item: MenuItem) => () => unlessHeld(item.run);

  return (
    <>
      {!main && role === 'manager' && others.length === 0 && (
        <Notice
          icon="eye-off-outline"
          message={t('documents.viewer.allHidden')}
          action={{
            label: t('documents.viewer.openSettings'),
            onPress: () => go.navigate('ButtonSettings'),
          }}
        />
      )}
      {(others.length > 0 || comment) && (
        <Row wrap>
          {others.map(item => (
            <Button
              key={item.label}
              variant="outline"
              label={item.label}
              icon={item.icon}
              style={styles.other}
              onPress={press(item)}
            />
          ))}
          {comment &&
            (others.length > 0 ? (
              <IconButton
                icon={comment.icon}
                size={20}
                label={comment.label}
                style={styles.framed}
                onPress={press(comment)}
              />
            ) : (
              <Button
                variant="outline"
                label={comment.label}
                icon={comment.icon}
                style={styles.other}
                onPress={press(comment)}
              />
            ))}
        </Row>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colours, space, target }) => ({
  other: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: target,
    paddingHorizontal: space.sm,
  },
  framed: {
    backgroundColor: colours.page,
    borderWidth: 1,
    borderColor: colours.line,
  },
}));

import { useTranslation } from 'react-i18next';
import { isForwarded } from '../../domain/desk';
import type { Doc } from '../../domain/records/document';
import { useGo } from '../../hooks/useGo';
import { useMe } from '../../hooks/useRecords';
import { unlessHeld } from '../../store/tapGuard';
import { makeStyles } from '../../theme';
import { Button, IconButton, Notice, Row } from '../ui';
import type { MenuItem } from './MenuSheet';
import { Standing } from './Standing';
import type { DocumentActions } from './useDocumentActions';

export interface Steps {
  previous?(): void;
  skip(): void;
}

interface Props {
  document: Doc;
  /** Absent for a document that is known to be done. */
  actions?: DocumentActions;
  /** Present in a run. */
  steps?: Steps;
}

/** The main action is the largest and the lowest, under the thumb, with the run's steps either side. */
export function ActionBar({ document, actions, steps }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const go = useGo();
  const { role } = useMe();
  const { main, others = [], comment } = actions ?? {};
  const press = (item: MenuItem) => () => unlessHeld(item.run);
  const withManager = role === 'assistant' && isForwarded(document);

  return (
    <>
      {actions && !main && !withManager && others.length === 0 && (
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
      <Row>
        {steps && (
          <IconButton
            icon="chevron-left"
            label={t('documents.viewer.previous')}
            disabled={!steps.previous}
            style={styles.step}
            onPress={steps.previous}
          />
        )}
        {main ? (
          <Button
            label={main.label}
            icon={main.icon}
            style={styles.main}
            onPress={press(main)}
          />
        ) : (
          <Row style={styles.standing}>
            <Standing document={document} />
          </Row>
        )}
        {steps && (
          <IconButton
            icon="chevron-right"
            label={t('documents.viewer.skip')}
            style={styles.step}
            onPress={steps.skip}
          />
        )}
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colours, space, target }) => ({
  main: { flex: 1, minHeight: 56 },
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
  step: { height: 56, backgroundColor: colours.field },
  standing: { flex: 1, minHeight: target, justifyContent: 'center' },
}));

import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import { unlessHeld } from '../../store/tapGuard';
import { makeStyles } from '../../theme';
import { Button, IconButton, Row } from '../ui';
import { Standing } from './Standing';
import type { DocumentActions } from './useDocumentActions';

interface Props {
  document: Doc;
  /** Absent while a selection is being made. */
  actions?: DocumentActions;
}

export function CardFooter({ document, actions }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { number, status } = document;
  const open = status !== 'done';
  const main = open ? actions?.main : undefined;
  return (
    <Row spread wrap style={styles.footer}>
      <Standing document={document} />
      {actions && (
        <Row style={styles.buttons}>
          {main && (
            <Button
              variant="text"
              icon={main.icon}
              label={main.label}
              aria-label={`${main.label} ${number}`}
              style={styles.main}
              onPress={() => unlessHeld(main.run)}
            />
          )}
          <IconButton
            icon="dots-vertical"
            size={20}
            tone="faint"
            label={t('documents.menu.of', { number })}
            onPress={() =>
              actions.showMenu(
                open
                  ? [actions.write, ...actions.others, actions.comment].flatMap(
                      item => item ?? [],
                    )
                  : [],
              )
            }
          />
        </Row>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colours, space, target }) => ({
  footer: {
    minHeight: target + 1,
    rowGap: 0,
    alignContent: 'center',
    marginHorizontal: space.md,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  buttons: {
    flexShrink: 1,
    gap: 0,
    marginLeft: 'auto',
    marginRight: -space.md,
  },
  main: { flexShrink: 1, paddingRight: 0 },
}));

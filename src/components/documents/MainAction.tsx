import { useTranslation } from 'react-i18next';
import type { Doc } from '../../domain/records/document';
import { unlessHeld } from '../../store/tapGuard';
import { makeStyles } from '../../theme';
import { Button, IconButton, Row, useSideways, useTextScale } from '../ui';
import { LARGE_TEXT } from './looks';
import type { MenuItem } from './MenuSheet';
import { Standing } from './Standing';

export const MAIN_HEIGHT = 56;

export interface Steps {
  previous?(): void;
  skip(): void;
}

interface Props {
  document: Doc;
  /** With none, the document's status or outcome takes its place. */
  main?: MenuItem;
  /** Present in a run. */
  steps?: Steps;
}

/** The largest button and the lowest, under the thumb, with the run's steps either side. */
export function MainAction({ document, main, steps }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sideways = useSideways();
  const largeText = useTextScale() > LARGE_TEXT;
  return (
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
          narrow={sideways}
          label={main.label}
          icon={largeText ? undefined : main.icon}
          style={styles.main}
          onPress={() => unlessHeld(main.run)}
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
  );
}

const useStyles = makeStyles(({ colours, space, target }) => ({
  main: { flex: 1, minHeight: MAIN_HEIGHT, paddingHorizontal: space.xs },
  step: { height: MAIN_HEIGHT, backgroundColor: colours.field },
  standing: { flex: 1, minHeight: target, justifyContent: 'center' },
}));

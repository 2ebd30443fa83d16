import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Button, Row, Txt } from '../ui';

interface Props {
  hint?: string;
  /** Puts the children in one line with a button that ends the tool. */
  onDone?(): void;
  /** Nothing has been made yet, so that button says Cancel. */
  unfinished?: boolean;
  children?: ReactNode;
}

/** The strip below the pages, for the tool or mark in hand. */
export function ToolPanel({ hint, onDone, unfinished, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {onDone ? (
        <Row>
          {hint && (
            <Txt
              size="small"
              tone="secondary"
              aria-live="polite"
              style={styles.hint}
            >
              {hint}
            </Txt>
          )}
          {children}
          <Button
            variant="text"
            label={t(unfinished ? 'common.cancel' : 'common.done')}
            onPress={() => onDone()}
          />
        </Row>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  panel: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: colours.line,
    backgroundColor: colours.page,
  },
  hint: { flex: 1, paddingLeft: space.sm },
}));

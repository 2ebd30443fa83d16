import { useWindowDimensions } from 'react-native';
import { unlessHeld } from '../../store/tapGuard';
import { makeStyles } from '../../theme';
import { Button, IconButton, Row, useSideways } from '../ui';
import type { DocumentActions } from './useDocumentActions';

/** In a narrower window two long words and their icons do not fit in one line. */
const ICONS_FROM = 385;

/** The row of lesser actions. The extras at its end have only icons, unless one of them comes first. */
export function OtherActions({ actions }: { actions: DocumentActions }) {
  const styles = useStyles();
  const sideways = useSideways();
  const icons = useWindowDimensions().width >= ICONS_FROM && !sideways;
  const all = [...actions.others, ...actions.extras];
  const worded = Math.max(1, actions.others.length);

  return (
    all.length > 0 && (
      <Row wrap>
        {all.map(({ label, icon, run }, index) =>
          index < worded ? (
            <Button
              key={icon}
              small
              narrow={sideways}
              variant="outline"
              label={label}
              icon={icons ? icon : undefined}
              style={styles.worded}
              onPress={() => unlessHeld(run)}
            />
          ) : (
            <IconButton
              key={icon}
              icon={icon}
              size={20}
              label={label}
              style={styles.framed}
              onPress={() => unlessHeld(run)}
            />
          ),
        )}
      </Row>
    )
  );
}

const useStyles = makeStyles(({ colours }) => ({
  worded: { flexGrow: 1, minWidth: '30%' },
  framed: {
    backgroundColor: colours.page,
    borderWidth: 1,
    borderColor: colours.line,
  },
}));

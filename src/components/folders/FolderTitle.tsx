import { useFolderName } from '../../hooks/useFolders';
import { useRecord } from '../../hooks/useRecords';
import { makeStyles, tonesOf, useLook } from '../../theme';
import { BarTitle, Row, Txt } from '../ui';
import { FolderIcon } from './FolderIcon';

interface Props {
  folderId: string;
  /** For a line of a card, in place of a screen's heading. */
  small?: boolean;
}

/** A folder's icon and name, in its colour. */
export function FolderTitle({ folderId, small }: Props) {
  const look = useLook();
  const styles = useStyles();
  const folder = useRecord('folder', folderId);
  const name = useFolderName()(folderId);
  if (!folder) {
    return null;
  }
  return small ? (
    <Row style={[styles.shrink, styles.close]}>
      <FolderIcon folder={folder} size={16} />
      <Txt
        size="small"
        numberOfLines={1}
        style={[styles.shrink, { color: tonesOf(folder.colour, look).text }]}
      >
        {name}
      </Txt>
    </Row>
  ) : (
    <Row>
      <FolderIcon folder={folder} size={22} />
      <BarTitle style={styles.shrink}>{name}</BarTitle>
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  shrink: { flexShrink: 1 },
  close: { gap: space.xs },
}));

import { View } from 'react-native';
import type { FolderCounts } from '../../domain/folders/counts';
import type { Folder } from '../../domain/records/folder';
import { makeStyles, tonesOf, useLook } from '../../theme';
import { Card, Row, Txt, useTextScale, useWide } from '../ui';
import { FolderIcon } from './FolderIcon';
import { useCountsText } from './useCountsText';
import { WaitingLine } from './WaitingLine';

export interface FolderFaceProps {
  folder: Pick<Folder, 'icon' | 'colour' | 'system'>;
  name: string;
  counts: FolderCounts;
  layout: 'tiles' | 'rows';
  /** Drawn quietly, by greys that stay legible and not by opacity. */
  dimmed?: boolean;
}

/** A folder as home draws it. */
export function FolderFace({
  folder,
  name,
  counts,
  layout,
  dimmed,
}: FolderFaceProps) {
  const look = useLook();
  const styles = useStyles();
  const { figure, unit, waiting, overdue } = useCountsText(folder, counts);
  // Large text leaves no room for the count beside the name.
  const stacked = useTextScale() > 1.4;
  // On a phone a long word would be broken beside the icon, so the icon moves down a line.
  const needsWidth = !useWide() && /\p{L}{12}/u.test(name);
  const edge = dimmed ? undefined : tonesOf(folder.colour, look).icon;
  const drawn = dimmed ? { ...folder, colour: look.colours.faint } : folder;
  const quiet = figure === 0 || folder.system === 'archive';
  const title = (
    <Txt
      android_hyphenationFrequency="normal"
      bold={!dimmed}
      tone={dimmed ? 'faint' : 'text'}
      size={layout === 'tiles' ? 'small' : 'body'}
      style={styles.shrink}
    >
      {name}
    </Txt>
  );
  const count = (
    <>
      <Txt
        size={layout === 'tiles' ? 'figure' : 'headline'}
        tone={quiet ? 'faint' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {figure}
      </Txt>
      <Txt size="caption" tone="faint" style={styles.shrink}>
        {unit}
      </Txt>
    </>
  );

  return layout === 'tiles' ? (
    <Card edge={edge} edgeAt="top" style={[styles.tile, dimmed && styles.dim]}>
      <Row spread style={styles.head}>
        {title}
        {!needsWidth && <FolderIcon folder={drawn} />}
      </Row>
      <Row spread>
        <Row wrap style={[styles.count, styles.shrink]}>
          {count}
        </Row>
        {needsWidth && <FolderIcon folder={drawn} />}
      </Row>
      <WaitingLine waiting={waiting} overdue={overdue} />
    </Card>
  ) : (
    <Card edge={edge} style={[styles.row, dimmed && styles.dim]}>
      <FolderIcon folder={drawn} size={28} />
      <View style={styles.words}>
        {title}
        {stacked && (
          <Row wrap style={styles.count}>
            {count}
          </Row>
        )}
        {waiting && <WaitingLine waiting={waiting} overdue={overdue} />}
      </View>
      {!stacked && <View style={styles.end}>{count}</View>}
    </Card>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  tile: { flexGrow: 1, gap: 2, paddingHorizontal: 14, paddingBottom: 14 },
  head: { flexGrow: 1, alignItems: 'flex-start', marginBottom: space.xs },
  count: { alignItems: 'baseline', columnGap: space.xs, rowGap: 0 },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: 2 },
  end: { alignItems: 'flex-end', maxWidth: '40%' },
  dim: { backgroundColor: colours.page },
  shrink: { flexShrink: 1 },
}));

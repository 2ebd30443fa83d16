import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import { useFolderName, useFolders } from '../../../hooks/useFolders';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { makeStyles } from '../../../theme';
import { reorderFolder } from '../../../usecases/folders/reorderFolder';
import { Card, IconButton, Section, useToast } from '../../ui';
import { stepAside } from './dragGeometry';
import { DragHandle } from './DragHandle';
import { FolderLine } from './FolderLine';
import { useRowDrag } from './useRowDrag';
import type { ScrollControl } from './useScrollControl';

/** The folders in order. Each moves by its handle or, after "Reorder", by buttons. */
export function FolderOrder({ scroll }: { scroll: ScrollControl }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const workspace = useWorkspace();
  const toast = useToast();
  const nameOf = useFolderName();
  const folders = useFolders();
  const movable = folders.filter(({ system }) => system !== 'archive');
  const archive = folders.find(({ system }) => system === 'archive');
  const ids = movable.map(({ id }) => id);
  const [byButtons, setByButtons] = useState(false);

  const put = (id: string, index: number, said?: string) =>
    reorderFolder(workspace, id, index).then(
      () => said && toast(said),
      () => toast(t('common.saveFailed')),
    );
  const { drag, lift, measure, begin, move, end } = useRowDrag(
    ids,
    scroll,
    put,
  );

  const arrow = (id: string, way: 'up' | 'down', to: number) => {
    const name = nameOf(id);
    const place = { name, place: to + 1, total: ids.length };
    return (
      <IconButton
        icon={`arrow-${way}`}
        label={t(`folders.manage.${way}`, { name })}
        disabled={ids[to] === undefined}
        onPress={() => put(id, to, t('folders.manage.moved', place))}
      />
    );
  };
  const controls = (id: string, index: number) =>
    byButtons ? (
      <>
        {arrow(id, 'up', index - 1)}
        {arrow(id, 'down', index + 1)}
      </>
    ) : (
      <DragHandle
        onBegin={y => begin(id, y)}
        onMove={y => move(id, y)}
        onEnd={cancelled => end(id, cancelled)}
      />
    );
  const shift = (id: string, index: number) =>
    drag?.id === id
      ? lift
      : drag
        ? stepAside(index, ids.indexOf(drag.id), drag.to) * drag.height
        : 0;

  const several = ids.length > 1;
  return (
    <Section
      title={t('folders.manage.list')}
      hint={several && !byButtons ? t('folders.manage.listHint') : undefined}
      link={
        several
          ? {
              icon: byButtons ? 'check' : 'swap-vertical',
              label: t(byButtons ? 'common.done' : 'folders.manage.useButtons'),
              onPress: () => setByButtons(!byButtons),
            }
          : undefined
      }
    >
      <Card flush>
        {movable.map((folder, index) => (
          <Animated.View
            key={folder.id}
            onLayout={event =>
              measure(folder.id, event.nativeEvent.layout.height)
            }
            style={[
              styles.row,
              drag?.id === folder.id && styles.lifted,
              { transform: [{ translateY: shift(folder.id, index) }] },
            ]}
          >
            <FolderLine
              folder={folder}
              actions={several && controls(folder.id, index)}
            />
          </Animated.View>
        ))}
        {archive && <FolderLine folder={archive} />}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ colours, floating }) => ({
  row: {
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
    backgroundColor: colours.card,
  },
  lifted: { zIndex: 1, backgroundColor: colours.field, ...floating },
}));

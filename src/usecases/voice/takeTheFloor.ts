import type { Workspace } from '../Workspace';

type Hush = () => Promise<unknown>;

const holders = new WeakMap<Workspace, { hush?: Hush }>();

/**
 * One recording or playback runs at a time: this stops the one before. `hush` is called in turn when
 * another starts, when the app leaves the foreground, and when the workspace closes.
 */
export async function takeTheFloor(workspace: Workspace, hush: Hush) {
  const floor = holders.get(workspace) ?? watch(workspace);
  const before = floor.hush;
  floor.hush = hush;
  if (before !== hush) {
    await before?.();
  }
}

function watch(workspace: Workspace) {
  const floor: { hush?: Hush } = {};
  holders.set(workspace, floor);
  const unsubscribe = workspace.ports.foreground.subscribe(inFront => {
    if (!inFront) {
      void floor.hush?.();
    }
  });
  workspace.onClose(async () => {
    unsubscribe();
    await floor.hush?.();
  });
  return floor;
}

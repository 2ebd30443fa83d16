import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useLook } from '../../theme';
import { PullControl } from '../ui/PullControl';

/** A scroll view's `refreshControl`. The scroll view may add a style and children. */
export function PullToSync(props: Partial<RefreshControlProps>) {
  const { sync } = useWorkspace();
  const { colours } = useLook();
  const [syncing, setSyncing] = useState(false);
  return (
    <PullControl
      {...props}
      colors={[colours.brand]}
      tintColor={colours.faint}
      progressBackgroundColor={colours.field}
      refreshing={syncing}
      onRefresh={() => {
        setSyncing(true);
        void sync.run().finally(() => setSyncing(false));
      }}
    />
  );
}

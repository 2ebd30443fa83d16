import { useRef, useState, type TouchEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  View,
  type RefreshControlProps,
} from 'react-native';
import { makeStyles, useLook } from '../../theme';
import { Icon } from './Icon';

/** How far the disc comes down before letting go refreshes. It moves half as far as the finger. */
const REACH = 56;
const DISC = 40;
const FRAME = {
  position: 'relative',
  display: 'flex',
  flex: 1,
  minHeight: 0,
  overflow: 'hidden',
} as const;

function isScrolled({ target, currentTarget }: TouchEvent) {
  let inside = target as Element | null;
  while (inside && inside !== currentTarget && inside.scrollTop <= 0) {
    inside = inside.parentElement;
  }
  return inside !== currentTarget;
}

/** react-native-web's `RefreshControl` does nothing. A scroll view puts itself inside this one. */
export function PullControl({
  refreshing,
  onRefresh,
  children,
}: RefreshControlProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colours } = useLook();
  const start = useRef<{ clientX: number; clientY: number }>(undefined);
  const [pulled, setPulled] = useState(0);

  function follow({ touches }: TouchEvent) {
    if (start.current && touches[0]) {
      const down = touches[0].clientY - start.current.clientY;
      const across = Math.abs(touches[0].clientX - start.current.clientX);
      // A swipe across a card, or a scroll, never turns into a pull.
      if (pulled === 0 && across > Math.max(down, 0) + 8) {
        start.current = undefined;
      } else if (down < -8) {
        end();
      } else if (pulled > 0 || down > across) {
        setPulled(Math.max(0, Math.min(down / 2, REACH * 1.25)));
      }
    }
  }
  function end() {
    start.current = undefined;
    setPulled(0);
  }

  const top = (refreshing ? REACH : pulled) - DISC;
  return (
    <div
      style={FRAME}
      onTouchStart={event => {
        const able = !refreshing && !isScrolled(event);
        start.current = able ? event.touches[0] : undefined;
      }}
      onTouchMove={follow}
      onTouchCancel={end}
      onTouchEnd={() => {
        end();
        if (pulled >= REACH) {
          onRefresh?.();
        }
      }}
    >
      {children}
      {top > -DISC && (
        <View style={[styles.disc, { top }]}>
          {refreshing ? (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colours.brand}
            />
          ) : (
            <Icon name="sync" tone={pulled >= REACH ? 'brand' : 'faint'} />
          )}
        </View>
      )}
    </div>
  );
}

const useStyles = makeStyles(({ colours, radius, floating }) => ({
  disc: {
    position: 'absolute',
    left: '50%',
    width: DISC,
    height: DISC,
    marginLeft: -DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.field,
    ...floating,
  },
}));

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { holdTaps } from '../../store/tapGuard';
import { makeStyles } from '../../theme';
import { Icon, Txt } from '../ui';
import type { MenuItem } from './MenuSheet';

/** How far a card must be dragged before letting go acts. Speed does not count, so a flick is no slip. */
const COMMIT_DISTANCE = 104;
const SLOP = 16;

interface Props {
  rightwards?: MenuItem;
  leftwards?: MenuItem;
  /** Names what the swipes would do. A swipe does nothing if this changes under it. */
  subject: string;
  children: ReactNode;
}

export function SwipeRow({ rightwards, leftwards, subject, children }: Props) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  /** The direction, doubled once the card is far enough. */
  const stage = useSharedValue(0);
  const [shownStage, setShownStage] = useState(0);
  const most = rightwards ? Infinity : 0;
  const least = leftwards ? -Infinity : 0;

  const [begunOn, setBegunOn] = useState(subject);
  if (shownStage === 0 && begunOn !== subject) {
    setBegunOn(subject);
  }
  const live = begunOn === subject;

  const release = (reached: number) => {
    // In a browser, letting go is also a click on the card.
    holdTaps();
    setShownStage(0);
    if (live && Math.abs(reached) === 2) {
      (reached > 0 ? rightwards : leftwards)?.run();
    }
  };

  const pan = usePanGesture({
    enabled: Boolean(rightwards ?? leftwards),
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({ translationX }) => {
      'worklet';
      const x = Math.max(least, Math.min(most, translationX));
      const next = Math.sign(x) * (Math.abs(x) < COMMIT_DISTANCE ? 1 : 2);
      offset.set(x);
      if (next !== stage.get()) {
        stage.set(next);
        scheduleOnRN(setShownStage, next);
      }
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      const reached = canceled ? 0 : stage.get();
      // The list gives this row to the next document, which must not slide in as if swiped.
      offset.set(
        Math.abs(reached) === 2 ? 0 : withTiming(0, { duration: 160 }),
      );
      stage.set(0);
      scheduleOnRN(release, reached);
    },
  });
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  const item = shownStage > 0 ? rightwards : shownStage < 0 && leftwards;
  const armed = live && Math.abs(shownStage) === 2;
  const tone = armed ? 'onBrand' : 'secondary';
  return (
    <View>
      {item && (
        <View
          aria-hidden
          style={[
            styles.under,
            shownStage < 0 && styles.atEnd,
            armed && styles.armed,
          ]}
        >
          <View style={styles.promise}>
            <Icon name={item.icon} tone={tone} />
            <Txt
              size="caption"
              bold
              centred
              tone={tone}
              maxFontSizeMultiplier={1.2}
            >
              {item.label}
            </Txt>
          </View>
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={sliding}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = makeStyles(({ colours, space, radius }) => ({
  under: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colours.field,
  },
  atEnd: { alignItems: 'flex-end' },
  armed: { backgroundColor: colours.brand },
  promise: {
    width: COMMIT_DISTANCE,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
}));

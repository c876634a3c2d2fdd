import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLocale } from '../../hooks/useLocale';

const ACTIVATION_OFFSET = 16;
const SWIPE_DISTANCE = 50;
/** Seconds of the release velocity added to the distance, so that a short flick counts. */
const VELOCITY_WEIGHT = 0.1;
const DRAG_FOLLOW_RATIO = 0.35;

/** Calls `onSwipe` with 1 for a swipe toward the start edge, and with -1 for the opposite. */
export function SwipeArea({ onSwipe, children }) {
  const forwardSign = useLocale().direction === 'rtl' ? 1 : -1;
  const followRatio = useReducedMotion() ? 0 : DRAG_FOLLOW_RATIO;
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = Gesture.Pan()
    .withTestId('month-swipe')
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .onUpdate(({ translationX }) => offset.set(translationX * followRatio))
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const distance = translationX + velocityX * VELOCITY_WEIGHT;
      if (isSuccessful && Math.abs(distance) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, Math.sign(distance) * forwardSign);
      }
      offset.set(withTiming(0, { duration: 150 }));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}

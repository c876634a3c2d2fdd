import { memo, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { SPACING } from '../../constants/themes';
import { createStylesHook } from '../../hooks/useTheme';
import { shortestTurn } from '../../utils/angles';
import { DialFace } from './DialFace';
import { DialLabels } from './DialLabels';

const MAX_DIAL_SIZE = 330;
// withTiming skips the animation when the system's reduced-motion setting is on.
const ROTATION_TIMING = { duration: 200, easing: Easing.out(Easing.quad) };

/** Returns a shared value that holds the dial's rotation in degrees. */
function useDialRotation(heading, headingOffset) {
  const rotation = useSharedValue(0);

  useEffect(() => {
    // Not wrapped to 0–360, so that 359° to 1° animates through 2°.
    let targetRotation = rotation.get();
    function rotateDial(magneticHeading) {
      if (magneticHeading === null) return;
      targetRotation += shortestTurn(targetRotation, -(magneticHeading + headingOffset));
      rotation.set(withTiming(targetRotation, ROTATION_TIMING));
    }

    rotateDial(heading.getValue());
    return heading.addListener(rotateDial);
  }, [heading, headingOffset, rotation]);

  return rotation;
}

/** `heading` is an observable, so a new value rotates the dial without a render. */
export const CompassDial = memo(function CompassDial({ heading, headingOffset, ...faceProps }) {
  const styles = useStyles();
  const size = Math.min(useWindowDimensions().width - 2 * SPACING.md, MAX_DIAL_SIZE);
  const rotation = useDialRotation(heading, headingOffset);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));
  return (
    // Hidden from screen readers: CompassReadout gives the same information in words.
    <View style={[styles.container, { direction: 'ltr' }]} dir="ltr" aria-hidden>
      <View style={styles.headingPointer} />
      <Animated.View style={[{ width: size, height: size }, rotationStyle]} testID="compass-dial">
        <DialFace {...faceProps} />
        <DialLabels rotation={rotation} />
      </Animated.View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  container: { alignItems: 'center', overflow: 'hidden' },
  headingPointer: {
    borderTopWidth: 14,
    borderLeftWidth: 8,
    borderRightWidth: 8,
    borderColor: 'transparent',
    borderTopColor: colors.text,
  },
}));

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLocale } from '../../hooks/useLocale';
import { range } from '../../utils/numbers';
import { AppText } from '../common';
import { DIAL_EXTENT, getDialPoint } from './dialGeometry';

const LABEL_RADIUS = 113;
const LABEL_BOX_SIZE = 56;

const convertToPercent = (coordinate) => `${50 + (50 * coordinate) / DIAL_EXTENT}%`;

const LABELS = range(0, 11).map((index) => {
  const bearing = index * 30;
  const { x, y } = getDialPoint(bearing, LABEL_RADIUS);
  const position = { left: convertToPercent(x), top: convertToPercent(y) };
  return { bearing, position, isCardinal: bearing % 90 === 0 };
});

/**
 * Labels that counter the dial's `rotation` to stay upright. They are Text views because
 * Android's SVG renderer does not join Persian letters.
 */
export const DialLabels = memo(function DialLabels({ rotation }) {
  const { names, localizeDigits } = useLocale();
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-rotation.get()}deg` }],
  }));
  return LABELS.map(({ bearing, position, isCardinal }) => (
    <Animated.View key={bearing} style={[styles.label, position, uprightStyle]}>
      <AppText
        variant={isCardinal ? 'dialCardinal' : 'fixedCaption'}
        color={bearing === 0 ? 'northNeedle' : 'dialText'}
        isBold={isCardinal}
      >
        {isCardinal ? names.cardinals[bearing / 90] : localizeDigits(bearing)}
      </AppText>
    </Animated.View>
  ));
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_BOX_SIZE,
    height: LABEL_BOX_SIZE,
    margin: -LABEL_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

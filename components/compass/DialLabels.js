import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { range } from '../../utils/numbers';
import { AppText } from '../common';
import { DIAL_EXTENT } from './dialGeometry';

const LABEL_RADIUS = 118;
const LABEL_BEARINGS = range(0, 11).map((index) => index * 30);

/** Text views, not SVG text, because Android's SVG renderer does not join Persian letters. */
export const DialLabels = memo(function DialLabels({ dialSize }) {
  const { names, localizeDigits } = useLocale();
  const translateY = (-LABEL_RADIUS / DIAL_EXTENT) * (dialSize / 2);
  return (
    <View style={styles.overlay}>
      {LABEL_BEARINGS.map((bearing) => {
        const isCardinal = bearing % 90 === 0;
        return (
          <AppText
            key={bearing}
            variant={isCardinal ? 'dialCardinal' : 'dialLabel'}
            color={bearing === 0 ? 'northNeedle' : 'dialText'}
            isBold={isCardinal}
            style={[styles.label, { transform: [{ rotate: `${bearing}deg` }, { translateY }] }]}
          >
            {isCardinal ? names.cardinals[bearing / 90] : localizeDigits(bearing)}
          </AppText>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  label: { position: 'absolute' },
});

import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const TILE_SIZE = 32;
/** An eight-pointed star from two squares, relative to the tile's top-left corner. */
const STAR_PATH = 'm4.7 4.7h22.6v22.6h-22.6z m11.3 -4.7l16 16l-16 16l-16 -16z';

function createLatticePath(width, height) {
  const tiles = [];
  for (let y = height - TILE_SIZE; y > -TILE_SIZE; y -= TILE_SIZE) {
    for (let x = 0; x < width; x += TILE_SIZE) tiles.push(`M${x} ${y}${STAR_PATH}`);
  }
  return tiles.join('');
}

export const HeaderBackground = memo(function HeaderBackground({ height }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <LinearGradient colors={[colors.page, colors.card]} style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width="100%" height={height}>
        <Path
          d={createLatticePath(width, height)}
          fill="none"
          stroke={colors.secondary}
          strokeOpacity={0.13}
        />
      </Svg>
    </LinearGradient>
  );
});

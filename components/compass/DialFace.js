import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { range } from '../../utils/numbers';
import { DIAL_EXTENT, getDialPoint } from './dialGeometry';

const RIM_RADIUS = 152;
const VIEW_BOX = `${-DIAL_EXTENT} ${-DIAL_EXTENT} ${2 * DIAL_EXTENT} ${2 * DIAL_EXTENT}`;
const DIMMED_OPACITY = 0.3;

function formatPoint(bearing, radius) {
  const { x, y } = getDialPoint(bearing, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

const createTicksPath = (stepDegrees, innerRadius) =>
  range(1, 360 / stepDegrees)
    .map((index) => index * stepDegrees)
    .map((bearing) => `M${formatPoint(bearing, innerRadius)}L${formatPoint(bearing, 147)}`)
    .join('');

const MINOR_TICKS_PATH = createTicksPath(5, 141);
const MAJOR_TICKS_PATH = createTicksPath(30, 135);
const STAR_PATH = [0, 45]
  .map((start) => range(0, 3).map((corner) => formatPoint(start + corner * 90, 90)))
  .map((corners) => `M${corners.join('L')}Z`)
  .join('');

/** Draws the dial with north at the top. A null bearing omits its marker. */
export function DialFace({ qiblaBearing, sunBearing, isDimmed }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Circle r={RIM_RADIUS} fill={colors.dialFace} stroke={colors.dialRim} strokeWidth={5} />
      <Circle r={90} fill="none" stroke={colors.dialPattern} />
      <Path d={STAR_PATH} fill="none" stroke={colors.dialPattern} />
      <Path d={MINOR_TICKS_PATH} stroke={colors.dialText} />
      <Path d={MAJOR_TICKS_PATH} stroke={colors.dialText} strokeWidth={2} />
      {sunBearing !== null && (
        <G transform={`rotate(${sunBearing}) translate(0 ${-RIM_RADIUS})`} testID="sun-marker">
          <Circle
            r={13}
            fill="none"
            stroke={colors.next}
            strokeWidth={5}
            strokeDasharray="2.2 4.6"
          />
          <Circle r={8} fill={colors.next} stroke={colors.dialText} />
        </G>
      )}
      <G opacity={isDimmed ? DIMMED_OPACITY : 1} testID={isDimmed ? 'needles-dimmed' : 'needles'}>
        <Path d="M0 -88L9 0H-9Z" fill={colors.northNeedle} />
        <Path d="M0 88L9 0H-9Z" fill={colors.southNeedle} />
        {qiblaBearing !== null && (
          <G transform={`rotate(${qiblaBearing})`} testID="qibla-needle">
            <Path d="M0 -134L8 0L0 20L-8 0Z" fill={colors.qiblaNeedle} />
            <Rect
              x={-12}
              y={-164}
              width={24}
              height={24}
              rx={3}
              fill={colors.qiblaNeedle}
              stroke={colors.dialFace}
              strokeWidth={1.5}
            />
            <Rect x={-11} y={-158} width={22} height={3} fill={colors.gold} />
          </G>
        )}
      </G>
      <Circle r={10} fill={colors.gold} stroke={colors.dialFace} strokeWidth={2} />
    </Svg>
  );
}

const RADIAN = Math.PI / 180;

/** Turns the axes, not the vector, from axis `a` toward axis `b`. */
function turnAxes(vector, a, b, degrees) {
  const [sine, cosine] = [Math.sin(degrees * RADIAN), Math.cos(degrees * RADIAN)];
  return {
    ...vector,
    [a]: vector[a] * cosine + vector[b] * sine,
    [b]: vector[b] * cosine - vector[a] * sine,
  };
}

/** What the sensors of a phone held this way read. The field defaults to Tehran's. */
export function readingForPose({ heading, pitch = 0, roll = 0, dip = 55, strength = 48 }) {
  const inPhoneAxes = (eastNorthUp) =>
    turnAxes(turnAxes(turnAxes(eastNorthUp, 'x', 'y', -heading), 'y', 'z', pitch), 'z', 'x', roll);
  return {
    field: inPhoneAxes({
      x: 0,
      y: strength * Math.cos(dip * RADIAN),
      z: -strength * Math.sin(dip * RADIAN),
    }),
    up: inPhoneAxes({ x: 0, y: 0, z: 1 }),
  };
}

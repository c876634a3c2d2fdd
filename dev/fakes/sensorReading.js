const RADIANS_PER_DEGREE = Math.PI / 180;

/** Rotates the coordinate frame, not the vector, from `fromAxis` toward `toAxis`. */
function rotateFrame(vector, fromAxis, toAxis, degrees) {
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  return {
    ...vector,
    [fromAxis]: vector[fromAxis] * cosine + vector[toAxis] * sine,
    [toAxis]: vector[toAxis] * cosine - vector[fromAxis] * sine,
  };
}

/** Returns the SensorReading for an orientation in degrees. The default field is Tehran's. */
export function createSensorReading({ heading, pitch = 0, roll = 0, dip = 55, strength = 48 }) {
  function convertToDeviceFrame(eastNorthUp) {
    const afterYaw = rotateFrame(eastNorthUp, 'x', 'y', -heading);
    const afterPitch = rotateFrame(afterYaw, 'y', 'z', pitch);
    return rotateFrame(afterPitch, 'z', 'x', roll);
  }

  return {
    field: convertToDeviceFrame({
      x: 0,
      y: strength * Math.cos(dip * RADIANS_PER_DEGREE),
      z: -strength * Math.sin(dip * RADIANS_PER_DEGREE),
    }),
    up: convertToDeviceFrame({ x: 0, y: 0, z: 1 }),
  };
}

export interface Vector {
  x: number;
  y: number;
}

export function calculateDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y;
}

export function calculateCrossProduct(first: Vector, second: Vector): number {
  return first.x * second.y - first.y * second.x;
}

export function scaleVector({ x, y }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor };
}

export function rotateVector({ x, y }: Vector, angleRad: number): Vector {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function sumVectors(vectors: readonly Vector[]): Vector {
  return {
    x: vectors.reduce((sum, { x }) => sum + x, 0),
    y: vectors.reduce((sum, { y }) => sum + y, 0),
  };
}

export function calculateMagnitude({ x, y }: Vector): number {
  return Math.sqrt(x * x + y * y);
}

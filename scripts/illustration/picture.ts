/** A square picture as straight (not premultiplied) RGBA bytes, top row first. */
export interface Picture {
  size: number;
  pixels: Uint8ClampedArray;
}

/** Orthographic, in degrees. Turn 0 looks at a resting figure's front, 90 at its left side. */
export interface Camera {
  turn: number;
  /** How far above the horizontal the camera sits. */
  tilt: number;
}

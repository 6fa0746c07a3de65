import sharp, { type Sharp } from 'sharp';

import type { Picture } from '@/scripts/illustration/picture';

export const LARGE_SIZE = 720;
const THUMB_SIZE = 192;

const WEBP = { quality: 82, alphaQuality: 80, effort: 5, smartSubsample: true };

export function imageOf({ size, pixels }: Picture): Sharp {
  return sharp(pixels, { raw: { width: size, height: size, channels: 4 } });
}

export async function encode(picture: Picture): Promise<{ large: Buffer; thumb: Buffer }> {
  return {
    large: await imageOf(picture).webp(WEBP).toBuffer(),
    thumb: await imageOf(picture).resize(THUMB_SIZE).webp(WEBP).toBuffer(),
  };
}

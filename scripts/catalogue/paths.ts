import { resolve } from 'node:path';

/* Paths run from the project's root, with forward slashes on every system. */
export const POSES_JSON = 'data/poses.json';
export const POSE_IMAGES_MODULE = 'data/poseImages.ts';
export const MANIFEST = 'scripts/catalogue/manifest.json';
export const PICTURES_DIR = 'assets/poses';

export function largePath(name: string): string {
  return `${PICTURES_DIR}/${name}.webp`;
}

export function thumbPath(name: string): string {
  return `${PICTURES_DIR}/thumbs/${name}.webp`;
}

export function easierName(id: string): string {
  return `${id}-easier`;
}

export function fromRoot(path: string): string {
  return resolve(__dirname, '../..', path);
}

import { findPose, pictureOf, type PictureSize } from '@/services/catalogue';
import type { Pose } from '@/types/pose';

export type { PictureSize };

/** Undefined for an id that is not in the catalogue, which a link or an old plan may hold. */
export const usePose = (id: string | null | undefined): Pose | undefined =>
  id ? findPose(id) : undefined;

export const usePoseFinder = (): typeof findPose => findPose;

export const usePicture = (imageAsset: string, size: PictureSize): number | undefined =>
  pictureOf(imageAsset, size);

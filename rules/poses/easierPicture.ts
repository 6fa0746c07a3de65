import type { Pose } from '@/types/pose';

/** The easier version's own picture, where it has one. */
export function easierPicture({
  easier: { imageAsset, imageDescription },
}: Pose): Pick<Pose, 'imageAsset' | 'imageDescription'> | undefined {
  return imageAsset && imageDescription ? { imageAsset, imageDescription } : undefined;
}

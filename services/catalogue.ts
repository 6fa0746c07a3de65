import { poseImage } from '@/data/poseImages';
import poses from '@/data/poses.json';
import type { Pose } from '@/types/pose';

export const CATALOGUE = poses as readonly Pose[];

const byId = new Map(CATALOGUE.map((pose) => [pose.id, pose]));

export const findPose = (id: string): Pose | undefined => byId.get(id);

export type PictureSize = 'thumb' | 'large';

export const pictureOf = (imageAsset: string, size: PictureSize): number | undefined =>
  poseImage(imageAsset, size === 'thumb');

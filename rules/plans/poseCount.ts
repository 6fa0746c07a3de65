import { counted } from '@/utils/plural';

export const formatPoseCount = (count: number): string => counted(count, 'pose');

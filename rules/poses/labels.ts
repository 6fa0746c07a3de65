import type { Difficulty } from '@/types/pose';

export const DIFFICULTY_NAMES: Record<Difficulty, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

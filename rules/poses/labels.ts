import type { BodyArea, Caution, Difficulty, Family } from '@/types/pose';

export const DIFFICULTY_NAMES: Record<Difficulty, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const FAMILY_NAMES: Record<Family, string> = {
  standing: 'Standing',
  balance: 'Balance',
  seated: 'Seated',
  kneeling: 'Kneeling',
  'on-the-back': 'On the back',
  'on-the-front': 'On the front',
  'arm-support': 'On the arms',
  inversion: 'Upside down',
  chair: 'With a chair',
  wall: 'At a wall',
  hands: 'Hands',
};

export const BODY_AREA_NAMES: Record<BodyArea, string> = {
  neck: 'Neck',
  shoulders: 'Shoulders',
  arms: 'Arms',
  hands: 'Wrists and hands',
  chest: 'Chest',
  back: 'Back',
  core: 'Core',
  hips: 'Hips',
  thighs: 'Thighs',
  hamstrings: 'Hamstrings',
  feet: 'Calves and feet',
  'whole-body': 'Whole body',
};

/** What a caution of the user's own asks of them. */
export const OWN_CAUTION_NAMES: Record<Caution['level'], string> = {
  avoid: 'Avoid',
  modify: 'Take care',
};

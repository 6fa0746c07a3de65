import type { Condition } from '@/types/pose';

export const CONDITION_NAMES: Record<Condition, string> = {
  knee: 'Knee pain or injury',
  'lower-back': 'Lower back pain or injury',
  hip: 'Hip pain or hip replacement',
  ankle: 'Ankle or foot injury',
  wrist: 'Wrist or hand pain',
  shoulder: 'Shoulder pain or injury',
  neck: 'Neck pain or injury',
  balance: 'Poor balance or dizziness',
  'high-blood-pressure': 'High blood pressure',
  heart: 'Heart condition',
  glaucoma: 'Glaucoma',
  osteoporosis: 'Osteoporosis',
  hernia: 'Hernia',
  pregnancy: 'Pregnancy',
};

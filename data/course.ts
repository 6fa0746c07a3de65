import type { Course, CourseWeek } from '@/types/routine';

const lesson = (name: string, poses: string): CourseWeek['lessons'][number] => ({
  name,
  poseIds: poses.split(' '),
});

/** Every lesson has eight poses, so a plan's pose count and its reminders are true on every day. */
export const COURSE: Course = {
  id: 'beginner-course',
  name: 'Four-week beginner course',
  summary: 'One short lesson a day, from your first stretch to a class of your own.',
  coverPoseId: 'warrior-1',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  time: '07:00',
  weeks: [
    {
      focus: 'Find the basic shapes',
      effort: 0.75,
      lessons: [
        lesson(
          'Stand and breathe',
          'mountain upward-salute standing-side-bend cat cow easy-pose knees-to-chest corpse'
        ),
        lesson(
          'Wake the spine',
          'easy-pose table-top cat cow sphinx childs-pose knees-to-chest corpse'
        ),
        lesson(
          'Meet your legs',
          'mountain upward-salute five-pointed-star chair halfway-lift staff one-knee-to-chest corpse'
        ),
        lesson(
          'Soften the hips',
          'easy-pose cat cow bound-angle staff one-knee-to-chest knees-to-chest corpse'
        ),
        lesson(
          'Feel your feet',
          'mountain upward-salute palm-tree standing-knee-hug wall-dog staff knees-to-chest corpse'
        ),
        lesson(
          'Find your centre',
          'table-top cat cow bird-dog childs-pose bridge knees-to-chest corpse'
        ),
        lesson(
          'A quiet day',
          'easy-pose seated-side-bend cat cow childs-pose knees-to-chest full-body-stretch corpse'
        ),
      ],
    },
    {
      focus: 'Build a steady base',
      effort: 0.9,
      lessons: [
        lesson(
          'First warrior',
          'mountain upward-salute standing-side-bend warrior-2 halfway-lift staff knees-to-chest corpse'
        ),
        lesson('Open the chest', 'cat cow bird-dog sphinx cobra childs-pose supine-twist corpse'),
        lesson(
          'Lengthen the back',
          'mountain upward-salute wall-dog cat downward-dog childs-pose reclining-hand-to-big-toe corpse'
        ),
        lesson(
          'A longer stride',
          'easy-pose cat cow low-lunge bound-angle one-knee-to-chest supine-twist corpse'
        ),
        lesson(
          'First tree',
          'mountain palm-tree standing-knee-hug tree wall-dog staff knees-to-chest corpse'
        ),
        lesson('First strength', 'cat cow bird-dog plank childs-pose bridge supine-twist corpse'),
        lesson(
          'A quiet day',
          'easy-pose seated-side-bend easy-seated-twist cat childs-pose knees-to-chest reclining-bound-angle corpse'
        ),
      ],
    },
    {
      focus: 'Grow stronger',
      effort: 1,
      lessons: [
        lesson(
          'Two warriors',
          'mountain standing-side-bend warrior-1 warrior-2 halfway-lift staff supine-twist corpse'
        ),
        lesson(
          'A stronger back',
          'cat cow bird-dog cobra half-locust childs-pose supine-twist corpse'
        ),
        lesson(
          'Triangle',
          'mountain standing-side-bend wall-dog warrior-2 triangle staff reclining-hand-to-big-toe corpse'
        ),
        lesson(
          'Deeper hips',
          'cat cow low-lunge half-splits bound-angle reclining-pigeon happy-baby corpse'
        ),
        lesson(
          'Steady on one leg',
          'mountain palm-tree chair standing-knee-hug tree standing-quad-stretch knees-to-chest corpse'
        ),
        lesson(
          'Wake the core',
          'cat bird-dog plank childs-pose half-boat bridge supine-twist corpse'
        ),
        lesson(
          'A quiet day',
          'easy-pose seated-side-bend cat thread-the-needle childs-pose supine-twist reclining-bound-angle corpse'
        ),
      ],
    },
    {
      focus: 'Put it together',
      effort: 1.25,
      lessons: [
        lesson(
          'Salute the sun',
          'prayer upward-salute standing-forward-bend low-lunge plank cobra downward-dog corpse'
        ),
        lesson(
          'Open the front',
          'cat low-lunge cobra locust childs-pose bridge supine-twist corpse'
        ),
        lesson(
          'Warrior sequence',
          'mountain standing-side-bend warrior-2 reverse-warrior extended-side-angle wide-legged-forward-bend supine-twist corpse'
        ),
        lesson(
          'Fold forward',
          'cat downward-dog low-lunge half-splits head-to-knee seated-forward-bend reclining-pigeon corpse'
        ),
        lesson(
          'Strength and balance',
          'mountain standing-side-bend chair high-lunge tree standing-quad-stretch supine-twist corpse'
        ),
        lesson(
          'A quiet day',
          'easy-pose seated-side-bend cat thread-the-needle childs-pose reclining-pigeon reclining-bound-angle corpse'
        ),
        lesson(
          'Your own class',
          'mountain standing-side-bend warrior-1 triangle tree bridge supine-twist corpse'
        ),
      ],
    },
  ],
};

/** "1 pose", "2 poses" */
export function formatPoseCount(count: number): string {
  return `${count} ${count === 1 ? 'pose' : 'poses'}`;
}

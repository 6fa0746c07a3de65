import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PoseLink } from '@/components/poses/PoseLink';
import { Banner } from '@/components/ui/Banner';
import { useConditions } from '@/hooks/useConditions';
import { CONDITION_NAMES } from '@/rules/conditions';
import type { AdaptedItem } from '@/types/routine';
import { counted } from '@/utils/plural';

function describe({ pose, holdSec, swap }: AdaptedItem): string {
  const hold = `${holdSec} s${pose.twoSided ? ' each side' : ''}`;
  return swap ? `${hold}, in place of ${swap.from.nameEnglish}` : hold;
}

function swapLines(items: AdaptedItem[]): string[] {
  const lines = items.flatMap(({ pose, swap }) =>
    swap
      ? `${pose.nameEnglish} replaces ${swap.from.nameEnglish} (${CONDITION_NAMES[swap.condition].toLowerCase()})`
      : []
  );
  return [...new Set(lines)];
}

/** The poses in order, under a note of what My conditions changed. */
export function SequenceList({ items }: { items: AdaptedItem[] }): ReactElement {
  const hasConditions = useConditions().length > 0;
  const swaps = swapLines(items);
  const openConditions = { label: 'My conditions', onPress: () => router.push('/conditions') };
  return (
    <>
      {swaps.length > 0 && (
        <Banner
          icon="swap-horizontal"
          text={`${counted(swaps.length, 'pose')} swapped for you`}
          detail={swaps.join('\n')}
        />
      )}
      {hasConditions && swaps.length === 0 && <Banner text="No swaps needed for your conditions" />}
      {!hasConditions && <Banner text="An injury or a condition?" action={openConditions} />}
      {items.map((item, index) => (
        <PoseLink key={index} relation={describe(item)} poseId={item.poseId} />
      ))}
    </>
  );
}

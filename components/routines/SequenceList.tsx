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

function SwapBanner({ items }: { items: AdaptedItem[] }): ReactElement {
  const swaps = items.flatMap(({ pose, swap }) => (swap ? { ...swap, to: pose } : []));
  const lines = new Set(
    swaps.map(({ from, to }) => `${to.nameEnglish} replaces ${from.nameEnglish}`)
  );
  const reasons = new Set(swaps.map(({ condition }) => CONDITION_NAMES[condition].toLowerCase()));
  return (
    <Banner
      icon="swap-horizontal"
      text={`${counted(lines.size, 'pose')} swapped for ${[...reasons].join(' and ')}`}
      detail={[...lines].join('\n')}
    />
  );
}

/** The poses in order, under a note of what My conditions changed. */
export function SequenceList({ items }: { items: AdaptedItem[] }): ReactElement {
  const hasConditions = useConditions().length > 0;
  const hasSwaps = items.some(({ swap }) => swap);
  const openConditions = { label: 'My conditions', onPress: () => router.push('/conditions') };
  return (
    <>
      {hasSwaps && <SwapBanner items={items} />}
      {hasConditions && !hasSwaps && <Banner text="No swaps needed for your conditions" />}
      {!hasConditions && <Banner text="An injury or a condition?" action={openConditions} />}
      {items.map((item, index) => (
        <PoseLink key={index} relation={describe(item)} poseId={item.poseId} />
      ))}
    </>
  );
}

import { useCallback, useMemo, useState } from 'react';

import type { PlanDraft } from '@/types/plan';
import type { Pose } from '@/types/pose';

export type PlanFields = Omit<PlanDraft, 'items'>;

export interface FormItem {
  /** The same pose may appear twice, so its id cannot tell rows apart. */
  key: string;
  poseId: string;
  /** As typed, which need not be a number. */
  hold: string;
}

export interface ItemActions {
  add: (poses: Pose[]) => void;
  move: (from: number, to: number) => void;
  remove: (key: string) => void;
  change: (key: string, changes: Partial<Omit<FormItem, 'key'>>) => void;
}

interface PlanForm {
  draft: PlanDraft;
  isChanged: boolean;
  change: (changes: Partial<PlanFields>) => void;
  /** `items` and `itemActions` keep their identity while other fields change. */
  items: FormItem[];
  itemActions: ItemActions;
}

let lastKey = 0;

function formItem(poseId: string, holdSec: number): FormItem {
  lastKey += 1;
  return { key: `item-${lastKey}`, poseId, hold: String(holdSec) };
}

/** NaN, which validation refuses, unless the text is plain digits. */
export function holdSeconds(hold: string): number {
  return /^\d+$/.test(hold.trim()) ? Number(hold) : NaN;
}

/** The editor's unsaved changes to the draft that it opened with. */
export function usePlanForm(initial: PlanDraft): PlanForm {
  const [fields, setFields] = useState<PlanFields>(initial);
  const [items, setItems] = useState(() =>
    initial.items.map(({ poseId, holdSec }) => formItem(poseId, holdSec))
  );

  const change = useCallback(
    (changes: Partial<PlanFields>) => setFields((current) => ({ ...current, ...changes })),
    []
  );
  const itemActions = useMemo<ItemActions>(
    () => ({
      add(poses) {
        const added = poses.map((pose) => formItem(pose.id, pose.defaultHoldSec));
        setItems((current) => [...current, ...added]);
      },
      move: (from, to) =>
        setItems((current) => {
          const moved = [...current];
          moved.splice(to, 0, ...moved.splice(from, 1));
          return moved;
        }),
      remove: (key) => setItems((current) => current.filter((item) => item.key !== key)),
      change: (key, changes) =>
        setItems((current) =>
          current.map((item) => (item.key === key ? { ...item, ...changes } : item))
        ),
    }),
    []
  );

  const draft: PlanDraft = {
    ...fields,
    items: items.map(({ poseId, hold }) => ({ poseId, holdSec: holdSeconds(hold) })),
  };
  const isChanged = JSON.stringify(draft) !== JSON.stringify(initial);
  return { draft, isChanged, change, items, itemActions };
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { themedStyles } from '@/contexts/ThemeContext';
import { usePlanActions, usePlans } from '@/hooks/usePlans';
import { MAX_ITEMS } from '@/rules/plans/limits';
import { formatPoseCount } from '@/rules/plans/poseCount';
import { formatWeekdays } from '@/rules/schedule/labels';
import { radius, space } from '@/theme';
import type { Plan } from '@/types/plan';
import type { Pose } from '@/types/pose';

interface PlanPickerProps {
  pose: Pose;
  onClose: () => void;
}

function describe(plan: Plan, pose: Pose): string {
  if (plan.items.length >= MAX_ITEMS) return `Full: a plan holds at most ${MAX_ITEMS} poses`;
  const count = formatPoseCount(plan.items.length);
  const hasPose = plan.items.some((item) => item.poseId === pose.id);
  return `${count} · ${hasPose ? 'Already has this one' : formatWeekdays(plan.weekdays)}`;
}

/** The "Add to plan" dialog. It closes before it acts, so that the toast is not behind it. */
export function PlanPicker({ pose, onClose }: PlanPickerProps): ReactElement {
  const styles = useStyles();
  const allPlans = usePlans();
  // A course chooses its own poses.
  const plans = allPlans.filter((plan) => plan.courseId === undefined);
  const { addPose, startNew } = usePlanActions();
  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };

  return (
    <Dialog
      icon="calendar-outline"
      title="Add to plan"
      sentence={
        plans.length > 0
          ? `Choose a plan for ${pose.nameEnglish}.`
          : `Start ${allPlans.length > 0 ? 'a' : 'your first'} plan with ${pose.nameEnglish}.`
      }
      onClose={onClose}
      buttons={
        <ButtonRow>
          <Button title="Cancel" variant="outlined" onPress={onClose} />
          <Button title="New plan" onPress={closeAnd(() => startNew(pose))} />
        </ButtonRow>
      }
    >
      {plans.map((plan) => {
        const isFull = plan.items.length >= MAX_ITEMS;
        return (
          <Tappable
            key={plan.id}
            label={`Add to ${plan.name}, ${describe(plan, pose)}`}
            onPress={closeAnd(() => addPose(plan, pose))}
            style={styles.plan}
          >
            <View style={styles.words}>
              <AppText variant="strong">{plan.name}</AppText>
              <AppText variant="caption" color="second">
                {describe(plan, pose)}
              </AppText>
            </View>
            {!isFull && <Icon name="add-circle-outline" size={26} color="accentText" />}
          </Tappable>
        );
      })}
    </Dialog>
  );
}

const useStyles = themedStyles((colors) => ({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
  words: { flex: 1 },
}));

import { useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { bodyStyles, ScrollBody } from '@/components/ui/ScrollBody';
import { FORM_TOP, usePlanAnchors } from '@/hooks/usePlanAnchors';
import { usePlanCautions } from '@/hooks/usePlanCautions';
import { holdSeconds, usePlanForm } from '@/hooks/usePlanForm';
import { usePlanStart } from '@/hooks/usePlanStart';
import { cautionLines } from '@/rules/plans/cautions';
import { holdError, validatePlan } from '@/rules/plans/validate';
import type { Pose } from '@/types/pose';

import { ItemsSection } from './ItemsSection';
import { FIELD_ORDER, PlanFieldset } from './PlanFieldset';
import { PlanTotal } from './PlanTotal';
import { SaveButton } from './SaveButton';

const CAUTION_NOTICE = 'Some poses carry cautions';

interface PlanEditorProps {
  /** Absent for a new plan. */
  planId?: string;
  firstPose?: Pose;
}

export function PlanEditor({ planId, firstPose }: PlanEditorProps): ReactElement {
  const { draft, isChanged, change, items, itemActions } = usePlanForm(
    usePlanStart(planId, firstPose)
  );
  const scrollRef = useRef<ScrollView>(null);
  const anchors = usePlanAnchors(scrollRef);
  const cautions = cautionLines(usePlanCautions(draft));
  const [showsErrors, setShowsErrors] = useState(false);

  const errors = validatePlan(draft);
  const badHold = items.find((item) => holdError(holdSeconds(item.hold)));
  const hasCautions = cautions.length > 0;
  const isCourse = draft.courseId !== undefined;

  const check = (): boolean => {
    const firstWrong =
      FIELD_ORDER.find((field) => errors[field]) ?? badHold?.key ?? (errors.items && 'items');
    if (!firstWrong) return true;
    setShowsErrors(true);
    // A frame later, when the messages have taken their room.
    requestAnimationFrame(() => anchors.scrollTo(firstWrong));
    return false;
  };

  return (
    <Screen
      header={<PushedHeader title={planId ? 'Edit plan' : 'New plan'} parent="/plans" />}
      footer={
        <>
          {!isCourse && items.length > 0 && <PlanTotal items={draft.items} />}
          <SaveButton
            planId={planId}
            draft={draft}
            isChanged={isChanged}
            check={check}
            receipt={
              hasCautions ? { text: CAUTION_NOTICE, tone: 'caution' } : { text: 'Plan saved' }
            }
          />
        </>
      }
    >
      <ScrollBody ref={scrollRef} {...anchors.handlers} contentContainerStyle={undefined}>
        <View ref={anchors.at(FORM_TOP)} collapsable={false} style={bodyStyles.content}>
          <PlanFieldset
            fields={draft}
            errors={showsErrors ? errors : {}}
            anchors={anchors}
            onChange={change}
          />
          {isCourse ? (
            <Banner
              text="The course sets each day's poses"
              detail="It adapts them to My conditions. Here you choose when to practise."
            />
          ) : (
            <ItemsSection
              items={items}
              actions={itemActions}
              error={showsErrors && !badHold ? errors.items : undefined}
              showsErrors={showsErrors}
              anchors={anchors}
            />
          )}
          {hasCautions && (
            <Banner
              tone="caution"
              text={CAUTION_NOTICE}
              detail={[...cautions, 'Each session shows them before the pose.'].join('\n')}
            />
          )}
        </View>
      </ScrollBody>
    </Screen>
  );
}

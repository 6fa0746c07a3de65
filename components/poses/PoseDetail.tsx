import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PlanPicker } from '@/components/plans/PlanPicker';
import { AppText } from '@/components/ui/AppText';
import { BulletList } from '@/components/ui/BulletList';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { useFavourite } from '@/hooks/useFavourite';
import { DIFFICULTY_NAMES } from '@/rules/poses/labels';
import type { Pose } from '@/types/pose';

import { CautionBox } from './CautionBox';
import { PoseImage } from './PoseImage';
import { StepList } from './StepList';

export function PoseDetail({ pose }: { pose: Pose }): ReactElement {
  const { isFavourite, toggle } = useFavourite(pose.id);
  const [picking, setPicking] = useState(false);
  return (
    <Screen
      header={<PushedHeader title={pose.kind === 'mudra' ? 'Mudra' : 'Pose'} />}
      footer={
        <ButtonRow>
          <Button
            variant="outlined"
            icon={isFavourite ? 'star' : 'star-outline'}
            title={isFavourite ? 'Favourited' : 'Favourite'}
            onPress={toggle}
          />
          <Button icon="add" title="Add to plan" onPress={() => setPicking(true)} />
        </ButtonRow>
      }
    >
      <ScrollBody>
        <PoseImage pose={pose} size="large" />
        <View>
          <AppText role="heading" aria-level={2} variant="title">
            {pose.nameEnglish}
          </AppText>
          <AppText color="second">{pose.nameSanskrit}</AppText>
        </View>
        <Row wrap>
          <Tag text={DIFFICULTY_NAMES[pose.difficulty]} />
          {pose.suggestedMinutes !== undefined && (
            <Tag text={`Suggested: ${pose.suggestedMinutes} min`} />
          )}
        </Row>
        <Section title="Steps">
          <StepList steps={pose.steps} />
        </Section>
        <CautionBox pose={pose} />
        <Section title="Benefits">
          <BulletList lines={pose.benefits} />
        </Section>
      </ScrollBody>
      {picking && <PlanPicker pose={pose} onClose={() => setPicking(false)} />}
    </Screen>
  );
}

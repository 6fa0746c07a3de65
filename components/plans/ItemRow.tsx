import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PoseImage } from '@/components/poses/PoseImage';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/Row';
import { usePose } from '@/hooks/useCatalogue';
import { useConditions } from '@/hooks/useConditions';
import { holdSeconds, type FormItem, type ItemActions } from '@/hooks/usePlanForm';
import { shorterHold } from '@/rules/plans/cautions';
import { holdError } from '@/rules/plans/validate';
import { ownCautions } from '@/rules/poses/ownCautions';
import { space, TOUCH_TARGET } from '@/theme';

import { HoldStepper } from './HoldStepper';
import { ItemConcern } from './ItemConcern';

interface ItemRowProps {
  item: FormItem;
  index: number;
  isLast: boolean;
  showsErrors: boolean;
  actions: ItemActions;
}

export const ItemRow = memo(function ItemRow({
  item,
  index,
  isLast,
  showsErrors,
  actions,
}: ItemRowProps): ReactElement {
  const pose = usePose(item.poseId);
  const name = pose?.nameEnglish ?? 'Unavailable pose';
  const error = showsErrors ? holdError(holdSeconds(item.hold)) : undefined;
  const conditions = useConditions();
  const concerns = pose ? ownCautions(pose, conditions) : [];
  const shorter = pose && shorterHold(pose, holdSeconds(item.hold), conditions);
  const setHold = (hold: string): void => actions.change(item.key, { hold });

  return (
    <Card testID="plan-item" outline={error ? 'error' : 'accent'} style={styles.card}>
      <Row gap="xs" style={styles.besideHandle}>
        {pose && <PoseImage pose={pose} size="thumb" style={styles.picture} />}
        <View style={styles.words}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption" color="second">
            {pose?.nameSanskrit ?? 'This pose is no longer in the catalogue.'}
          </AppText>
          {pose !== undefined && pose.cautions.length > 0 && concerns.length === 0 && (
            <IconLine icon="warning-outline" text="Has cautions" color="caution" />
          )}
        </View>
        <IconButton
          icon="close"
          label={`Remove ${name}`}
          size={22}
          color="hint"
          onPress={() => actions.remove(item.key)}
        />
      </Row>
      <Row wrap gap="xs">
        <HoldStepper
          name={name}
          value={item.hold}
          perSide={pose?.twoSided ?? false}
          invalid={error !== undefined}
          onChange={setHold}
        />
        <Row style={styles.moves}>
          <IconButton
            icon="arrow-up"
            label={`Move ${name} up`}
            size={20}
            color="second"
            disabled={index === 0}
            onPress={() => actions.move(index, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${name} down`}
            size={20}
            color="second"
            disabled={isLast}
            onPress={() => actions.move(index, index + 1)}
          />
        </Row>
      </Row>
      <FieldError text={error} style={styles.error} />
      {pose && shorter !== undefined && (
        <View style={styles.note}>
          <Banner
            tone="caution"
            icon="timer-outline"
            text={`Hold ${name} this long?`}
            detail={`Up to ${shorter} seconds${pose.twoSided ? ' per side' : ''} is suggested.`}
            action={{
              label: `Use ${shorter} seconds`,
              onPress: () => setHold(String(shorter)),
            }}
          />
        </View>
      )}
      {pose && concerns.length > 0 && (
        <View style={styles.note}>
          <ItemConcern item={item} pose={pose} cautions={concerns} actions={actions} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.xs, paddingVertical: space.sm },
  besideHandle: { minHeight: 56, paddingLeft: TOUCH_TARGET },
  picture: { width: 56, height: 56 },
  words: { flex: 1, paddingLeft: space.sm },
  moves: { columnGap: 0, marginLeft: 'auto' },
  note: { paddingHorizontal: space.xs },
  error: { paddingHorizontal: space.sm },
});

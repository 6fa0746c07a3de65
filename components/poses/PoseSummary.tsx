import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { useTextScale } from '@/components/ui/textScale';
import { useOwnCautionLevel } from '@/hooks/useConditions';
import { DIFFICULTY_NAMES, OWN_CAUTION_NAMES } from '@/rules/poses/labels';
import { space } from '@/theme';
import type { Caution, Pose } from '@/types/pose';

import { CautionLevelTag } from './OwnCautionTag';
import { RowPicture } from './RowPicture';

const ONE_LINE_NAME = 14;
/** Above this text scale the tags take two lines. */
const TAGS_WRAP_ABOVE = 1.3;

/** Fixed, because a list that measures its rows can lose its place in a fast scroll and stay blank. */
export function usePoseRowHeight(): number {
  const scale = useTextScale();
  return Math.round(scale * (scale > TAGS_WRAP_ABOVE ? 122 : 104));
}

interface TagsProps {
  difficulty: Pose['difficulty'];
  cautionLevel?: Caution['level'];
}

const Tags = memo(function Tags({ difficulty, cautionLevel }: TagsProps): ReactElement {
  return (
    <Row gap="xs" wrap={useTextScale() > TAGS_WRAP_ABOVE} style={styles.tags}>
      <Tag mayShrink text={DIFFICULTY_NAMES[difficulty]} />
      {cautionLevel && <CautionLevelTag level={cautionLevel} />}
    </Row>
  );
});

/** Fills a row that centres its children. */
export function PoseSummary({ pose }: { pose: Pose }): ReactElement {
  return (
    <>
      <RowPicture pose={pose} />
      <View style={styles.words}>
        <AppText
          variant="subheading"
          numberOfLines={2}
          style={pose.nameEnglish.length > ONE_LINE_NAME && styles.longName}
        >
          {pose.nameEnglish}
        </AppText>
        <AppText numberOfLines={1} variant="caption" color="second">
          {pose.nameSanskrit}
        </AppText>
        <Tags difficulty={pose.difficulty} cautionLevel={useOwnCautionLevel(pose)} />
      </View>
    </>
  );
}

/** What a screen reader says for a summary. */
export function useSpokenSummary(pose: Pose): string {
  const level = useOwnCautionLevel(pose);
  const warning = level ? `, ${OWN_CAUTION_NAMES[level].toLowerCase()} with your conditions` : '';
  return `${pose.nameEnglish}, ${pose.nameSanskrit}, ${pose.difficulty}${warning}`;
}

const styles = StyleSheet.create({
  words: { flex: 1, marginLeft: space.md },
  longName: { fontSize: 17, lineHeight: 20 },
  tags: { marginTop: space.xs },
});

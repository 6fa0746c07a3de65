import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useSequence } from '@/hooks/useRoutines';
import type { Lesson } from '@/types/routine';

import { SequenceList } from './SequenceList';

interface LessonBrowserProps {
  lessons: Lesson[];
  firstShown: number;
}

export function LessonBrowser({ lessons, firstShown }: LessonBrowserProps): ReactElement {
  const [index, setIndex] = useState(firstShown);
  const lesson = lessons[index];
  const { items, length } = useSequence(lesson.items);
  return (
    <>
      <Row>
        <IconButton
          icon="chevron-back"
          label="Previous lesson"
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <View aria-live="polite" style={styles.words}>
          <AppText
            role="heading"
            aria-level={2}
            variant="subheading"
            centred
          >{`Day ${index + 1}: ${lesson.name}`}</AppText>
          <AppText variant="small" color="second" centred>{`${lesson.focus} · ${length}`}</AppText>
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next lesson"
          disabled={index === lessons.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Row>
      <SequenceList items={items} />
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });

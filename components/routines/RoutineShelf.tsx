import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { space } from '@/theme';

import { TemplateCards } from './TemplateCards';

/** Sits inside a screen's gutter, and scrolls out to the screen's edges. */
export function RoutineShelf(): ReactElement {
  return (
    <View>
      <Row style={styles.header}>
        <AppText role="heading" aria-level={2} variant="subheading">
          Routines
        </AppText>
        <Button
          title="See all"
          label="See all routines"
          variant="plain"
          onPress={() => router.navigate('/routines')}
        />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.shelf}
        contentContainerStyle={styles.cards}
      >
        <TemplateCards onShelf />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  shelf: { marginHorizontal: -space.lg },
  cards: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
});

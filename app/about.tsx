import type { ReactElement } from 'react';

import { DatasetNote } from '@/components/places/DatasetNote';
import { HealthNote } from '@/components/settings/HealthNote';
import { AppText } from '@/components/ui/AppText';
import { BulletList } from '@/components/ui/BulletList';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';

const NETWORK_USE = [
  'News asks Google News for its yoga or fitness feed while you use the tab, and once a day in the background after that. Google sees your IP address.',
  'A map loads from Google Maps, which sees your IP address, device details and the area shown, including the area around you.',
  'A story, a website, directions and sharing are handed to your browser, maps app or the app you choose.',
  'Your phone’s own location and speech services may use the network, as its settings allow.',
];

const CREDITS = [
  'Headlines come from Google News and belong to their publishers.',
  'The typeface is Inter (SIL Open Font License). The icons are Ionicons (MIT License).',
];

export default function AboutRoute(): ReactElement {
  return (
    <Screen header={<PushedHeader title="About" parent="/settings" />}>
      {/* With no control inside, a keyboard could not otherwise scroll it. */}
      <ScrollBody tabIndex={0}>
        <AppText>
          Yoga Pose Guide has no account and no server. Your plans, history, favourites and
          conditions stay on this phone, and studios are searched on it.
        </AppText>
        <Section title="What reaches the network">
          <BulletList lines={NETWORK_USE} />
        </Section>
        <Section title="Credits">
          <DatasetNote />
          <BulletList lines={CREDITS} />
        </Section>
        <Section title="Your health">
          <HealthNote />
        </Section>
      </ScrollBody>
    </Screen>
  );
}

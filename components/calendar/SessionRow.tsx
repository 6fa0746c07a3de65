import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { formatPoseCount } from '@/rules/plans/poseCount';
import { sessionState } from '@/rules/schedule/sessions';
import { space, tones, type Tone } from '@/theme';
import type { Day } from '@/types/plan';
import type { Session, SessionState } from '@/types/session';

import { SessionActions } from './SessionActions';

const BADGES: Record<SessionState, { text: string; tone: Tone }> = {
  pending: { text: 'Planned', tone: 'accent' },
  done: { text: 'Completed', tone: 'success' },
  missed: { text: 'Missed', tone: 'neutral' },
  skipped: { text: 'Skipped', tone: 'neutral' },
};

interface SessionRowProps {
  session: Session;
  today: Day;
}

// A planned session is a new object after every change, though mostly an equal one.
const isSame = (a: SessionRowProps, b: SessionRowProps): boolean =>
  a.today === b.today && shallow(a.session, b.session);

export const SessionRow = memo(function SessionRow({
  session,
  today,
}: SessionRowProps): ReactElement {
  const badge = BADGES[sessionState(session, today)];
  const count = formatPoseCount(session.itemCount);
  return (
    <Card testID="session-row" outline={tones[badge.tone].outline} style={styles.card}>
      <Tappable
        label={`${session.name}, ${session.time}, ${count}, ${badge.text}`}
        onPress={() => router.navigate(`/session/${session.id}`)}
        style={styles.open}
      >
        <Row wrap>
          <AppText variant="subheading" style={styles.name}>
            {session.name}
          </AppText>
          <Tag {...badge} />
        </Row>
        <Row wrap gap="md">
          <IconLine icon="time-outline" text={session.time} />
          <IconLine icon="body-outline" text={count} />
        </Row>
      </Tappable>
      <SessionActions session={session} today={today} />
    </Card>
  );
}, isSame);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, paddingRight: space.sm },
  open: { flex: 1, gap: space.xs, padding: space.lg, paddingRight: 0 },
  name: { flexShrink: 1 },
});

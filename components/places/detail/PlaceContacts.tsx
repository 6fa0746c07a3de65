import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { usePlaceActions } from '@/hooks/usePlaceActions';
import { useShare } from '@/hooks/useShare';
import type { Place } from '@/types/place';

export function PlaceContacts({
  place: { name, address, phone, website },
}: {
  place: Place;
}): ReactElement {
  const { call, visit, copy } = usePlaceActions();
  const share = useShare();
  return (
    <>
      {address !== '' && (
        <Row wrap>
          <AppText selectable style={styles.text}>
            {address}
          </AppText>
          <IconButton
            icon="copy-outline"
            color="accentText"
            label="Copy address"
            onPress={() => copy(address)}
          />
          <IconButton
            icon="share-outline"
            color="accentText"
            label="Share address"
            onPress={() => share(`${name}, ${address}`)}
          />
        </Row>
      )}
      {phone !== null && (
        <Row wrap>
          <AppText selectable style={styles.text}>
            {phone}
          </AppText>
          <Button variant="outlined" icon="call-outline" title="Call" onPress={() => call(phone)} />
        </Row>
      )}
      {website !== null && (
        <Row wrap>
          <AppText numberOfLines={2} style={styles.text}>
            {website.replace(/^https?:\/\/(www\.)?|\/$/g, '')}
          </AppText>
          <Button
            variant="outlined"
            icon="globe-outline"
            title="Website"
            onPress={() => visit(website)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });

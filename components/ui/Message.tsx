import type { ReactElement } from 'react';

import { AppText } from './AppText';

export interface MessageProps {
  title: string;
  sentence?: string;
}

/** The centred words of a dialog or an empty state. */
export function Message({ title, sentence }: MessageProps): ReactElement {
  return (
    <>
      <AppText role="heading" variant="heading" centred>
        {title}
      </AppText>
      {sentence !== undefined && (
        <AppText color="second" centred>
          {sentence}
        </AppText>
      )}
    </>
  );
}

import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';

export function HealthNote(): ReactElement {
  return (
    <AppText variant="caption" color="second">
      Stop if you feel sharp pain, numbness, dizziness or chest pain, or are short of breath. Ask a
      clinician first if you are pregnant, injured, recovering from surgery or have a medical
      condition. This app’s content is model-written and has not been reviewed by a clinician.
    </AppText>
  );
}

import type { ReactElement } from 'react';

import { Select } from '@/components/ui/Select';
import { useSetting } from '@/hooks/useSetting';
import { formatRadius } from '@/rules/places/format';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@/rules/settings';
import type { Settings } from '@/types/userData';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

const UNITS: { label: string; value: Settings['unit'] }[] = [
  { label: 'km', value: 'km' },
  { label: 'mi', value: 'mi' },
];

const RADII_KM = Array.from(
  { length: MAX_RADIUS_KM - MIN_RADIUS_KM + 1 },
  (_, index) => MIN_RADIUS_KM + index
);

export function PlaceSettings(): ReactElement {
  const [unit, setUnit] = useSetting('unit');
  const [radiusKm, setRadiusKm] = useSetting('radiusKm');
  return (
    <SettingsGroup title="Places">
      <SettingsRow
        icon="speedometer-outline"
        label="Distance unit"
        description="Kilometres or miles"
      >
        <Select label="Distance unit" options={UNITS} value={unit} onChange={setUnit} />
      </SettingsRow>
      <SettingsRow icon="locate-outline" label="Search radius" description="How far to look">
        <Select
          label="Search radius"
          options={RADII_KM.map((km) => ({ label: formatRadius(km, unit), value: String(km) }))}
          value={String(radiusKm)}
          onChange={(km) => setRadiusKm(Number(km))}
        />
      </SettingsRow>
    </SettingsGroup>
  );
}

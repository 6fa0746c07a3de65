// Synthesises the bell that ends a hold: `npx tsx scripts/sounds/chime.ts`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const RATE = 22_050;
const SECONDS = 1.8;
const PITCH_HZ = 587.33;
const ATTACK_SEC = 0.008;

// A bowl's overtones are not whole multiples of its pitch, and the higher ones die first.
const PARTIALS = [
  { ratio: 1, level: 0.45, decay: 2 },
  { ratio: 1.005, level: 0.2, decay: 2.2 },
  { ratio: 2.71, level: 0.18, decay: 4 },
  { ratio: 5.15, level: 0.06, decay: 8 },
];

function sampleAt(time: number): number {
  const envelope = Math.min(1, time / ATTACK_SEC) * (1 - (time / SECONDS) ** 4);
  const waves = PARTIALS.map(
    ({ ratio, level, decay }) =>
      level * Math.exp(-decay * time) * Math.sin(2 * Math.PI * PITCH_HZ * ratio * time)
  );
  return envelope * waves.reduce((sum, wave) => sum + wave);
}

/** 16-bit mono PCM. */
function wav(samples: number[]): Buffer {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2)
  );
  return file;
}

writeFileSync(
  path.join(__dirname, '../../assets/sounds/chime.wav'),
  wav(Array.from({ length: RATE * SECONDS }, (_, index) => sampleAt(index / RATE)))
);

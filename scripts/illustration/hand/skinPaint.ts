import { capsuleField, inFrame, norm, smoothstep } from '../render/field';
import { type Colour, type Part, colourOf } from '../render/part';
import { distance, mix } from '../vector';
import { DIGITS } from './anatomy';
import type { DigitBone, HandBody } from './handBody';

const PALM_TINT = colourOf('#F7BE9F');
const NAIL_TINT = colourOf('#FFE0DA');
/** Centimetres over which one bone's colour gives way to its neighbour's. */
const HANDOVER = 0.12;

type Paint = Part['paint'];
type Palette = Record<'back' | 'palm' | 'nail', Colour>;

const line = (offset: number): number => smoothstep(0.075, 0.015, Math.abs(offset));
const creased = (colour: Colour, depth: number): Colour =>
  mix(colour, [colour[0] * 0.86, colour[1] * 0.76, colour[2] * 0.74], depth);

function bonePaint(bone: DigitBone, index: number, palette: Palette): Paint {
  const reach = distance(bone.from, bone.to);
  const radius = bone.toRadius;
  return inFrame(bone.frame, (x, y, z) => {
    const facing = z / (norm(x, 0, z) || 1);
    const skin = mix(palette.back, palette.palm, smoothstep(-0.35, 0.6, facing));
    const jointLines = line(index === 0 ? y - 1.9 : y - 0.08);
    const folded = creased(skin, 0.7 * jointLines * smoothstep(0.2, 0.8, facing));
    if (index < 2 || z > -0.2 * radius) return folded;
    const along = Math.abs(y - reach + 0.12 * radius) / (0.92 * radius);
    const outline = (Math.abs(x / (0.7 * radius)) ** 2.8 + along ** 2.8) ** (1 / 2.8);
    const rimmed = creased(folded, 0.8 * smoothstep(1.2, 1, outline));
    return mix(rimmed, palette.nail, smoothstep(1.02, 0.92, outline));
  });
}

function palmPaint(palette: Palette): Paint {
  return (x, y, z) => {
    const front = smoothstep(-0.3, 0.8, z) * smoothstep(-1, 1.5, y);
    const heartLine = line(y - 6.2 - 0.05 * (x + 3) ** 2) * smoothstep(1.8, 0.4, x);
    const headLine = line(y - 5.6 - 0.42 * x + 0.04 * x * x) * smoothstep(-2.4, -1, x);
    return creased(mix(palette.back, palette.palm, front), 0.5 * front * (heartLine + headLine));
  };
}

/** Colours in hand space: a paler palm, creases and nails, which tell the front from the back. */
export function skinPaint(body: HandBody, skin: string): Paint {
  const back = colourOf(skin);
  const palette = { back, palm: mix(back, PALM_TINT, 0.5), nail: mix(back, NAIL_TINT, 0.62) };
  const palm = palmPaint(palette);
  const regions = [
    ...[...body.shafts, body.edge, body.ball].map((part) => ({ part, paint: palm })),
    ...DIGITS.flatMap((digit) =>
      body.digits[digit].map((part, index) => ({
        part,
        // The thumb's first bone lies inside the palm and has no crease of its own.
        paint: bonePaint(part, digit === 'thumb' && index === 0 ? 1 : index, palette),
      }))
    ),
  ].map(({ part, paint }) => ({ field: capsuleField(part), paint }));

  return (x, y, z) => {
    let colour = back;
    let total = 0;
    for (const { field, paint } of regions) {
      const weight = Math.exp(-field(x, y, z) / HANDOVER);
      total += weight;
      if (weight > total / 200) colour = mix(colour, paint(x, y, z), weight / total);
    }
    return colour;
  };
}

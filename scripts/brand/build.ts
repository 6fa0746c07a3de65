import path from 'node:path';

import sharp from 'sharp';

import colours from '../../assets/brand/colours.json';
import { figureInLotus, seatedFigure } from './mark';

interface BrandImage {
  name: string;
  size: number;
  mark: string;
  scale: number;
  colour?: string;
  ground?: 'square' | 'rounded';
}

const IMAGES: BrandImage[] = [
  { name: 'icon', size: 1024, mark: figureInLotus(), scale: 0.88, ground: 'square' },
  // Android crops an adaptive icon to about two thirds of its width.
  { name: 'adaptive-icon', size: 1024, mark: figureInLotus(), scale: 0.6 },
  { name: 'splash-light', size: 800, mark: figureInLotus(), scale: 0.88, colour: colours.blue },
  { name: 'splash-dark', size: 800, mark: figureInLotus(), scale: 0.88, colour: colours.paleBlue },
  // The petals blur at small sizes.
  { name: 'notification-icon', size: 96, mark: seatedFigure(), scale: 1.5 },
  { name: 'favicon', size: 96, mark: seatedFigure(), scale: 1.3, ground: 'rounded' },
];

function toSvg({ size, mark, scale, colour = colours.white, ground }: BrandImage): string {
  const backdrop = `<linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${colours.lightBlue}"/><stop offset="1" stop-color="${colours.deepBlue}"/>
    </linearGradient>
    <rect x="-500" y="-500" width="1000" height="1000" rx="${ground === 'rounded' ? 220 : 0}" fill="url(#sky)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-500 -500 1000 1000">
    ${ground ? backdrop : ''}
    <g color="${colour}" fill="currentColor" transform="scale(${scale})">${mark}</g>
  </svg>`;
}

async function write(image: BrandImage): Promise<void> {
  const file = path.join(__dirname, '../../assets/brand', `${image.name}.png`);
  const picture = sharp(Buffer.from(toSvg(image)));
  // The App Store refuses an icon with an alpha channel.
  await (image.ground === 'square' ? picture.removeAlpha() : picture).png().toFile(file);
  console.log(`Wrote ${path.relative(process.cwd(), file)}`);
}

Promise.all(IMAGES.map(write)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});

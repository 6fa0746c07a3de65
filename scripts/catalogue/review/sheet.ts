import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

/** The tint that the app shows pictures on. */
const GROUND = '#EFF6FF';
const GAP = 8;
const LABEL_HEIGHT = 28;
const NOTES_WIDTH = 460;

export interface Tile {
  /** An encoded image, or the path of one. */
  image: Buffer | string;
  label: string;
  /** Paragraphs to set beside the picture. */
  notes?: string[];
}

function escapeMarkup(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** Wrapped to the width, and shrunk if it is still too tall. */
async function lettering(
  text: string,
  font: string,
  width: number,
  height: number
): Promise<Buffer> {
  const image = await sharp({ text: { text: escapeMarkup(text), font, width, rgba: true } })
    .png()
    .toBuffer();
  return sharp(image).resize(width, height, { fit: 'inside', withoutEnlargement: true }).toBuffer();
}

async function layersOf(tile: Tile, size: number, x: number, y: number): Promise<OverlayOptions[]> {
  const label = await lettering(tile.label, 'sans bold 15', size, LABEL_HEIGHT);
  const picture = await sharp(tile.image).resize(size, size).png().toBuffer();
  const layers = [
    { input: label, left: x, top: y },
    { input: picture, left: x, top: y + LABEL_HEIGHT },
  ];
  if (!tile.notes) return layers;
  const notes = await lettering(tile.notes.join('\n'), 'sans 16', NOTES_WIDTH - GAP, size);
  return [...layers, { input: notes, left: x + size + GAP, top: y + LABEL_HEIGHT }];
}

/** Writes the tiles as one PNG, in rows. */
export async function writeSheet(
  file: string,
  tiles: Tile[],
  { size, columns }: { size: number; columns: number }
): Promise<void> {
  const cellWidth = size + GAP + (tiles.some((tile) => tile.notes) ? NOTES_WIDTH : 0);
  const cellHeight = LABEL_HEIGHT + size + GAP;
  const layers = await Promise.all(
    tiles.map((tile, index) => {
      const [column, row] = [index % columns, Math.floor(index / columns)];
      return layersOf(tile, size, GAP + column * cellWidth, GAP + row * cellHeight);
    })
  );
  const width = GAP + Math.min(columns, tiles.length) * cellWidth;
  const height = GAP + Math.ceil(tiles.length / columns) * cellHeight;
  mkdirSync(dirname(file), { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: GROUND } })
    .composite(layers.flat())
    .png()
    .toFile(file);
}

import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { BRAND_MARK } from '@dustline/mobile/src/config/brand';
import { PROJECT_DIR } from '../paths';

const ASSETS_DIR = join(PROJECT_DIR, 'mobile/assets');
const SAMPLE_RATE = 16_000;
const SIREN_S = 3;

/** The mark, filling `share` of a square. In one colour, the trail is cut out of the peaks. */
function drawMark(
  name: string,
  pixels: number,
  share: number,
  look: 'icon' | 'clear' | 'white',
): Promise<unknown> {
  const { size, peaks, trail, trailWidth, rider, palette } = BRAND_MARK;
  const shapes = (peak: string, line: string, dot: string): string => `
    <g stroke-width="${trailWidth}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${peaks}" fill="${peak}" stroke="${peak}"/>
      <path d="${trail}" fill="none" stroke="${line}"/>
      <circle cx="${rider.cx}" cy="${rider.cy}" r="${rider.r}" fill="${dot}"/>
    </g>`;
  const content =
    look === 'white'
      ? `<mask id="cut">${shapes('white', 'black', 'black')}</mask><rect width="${size}" height="${size}" fill="white" mask="url(#cut)"/>`
      : shapes(palette.peaks, palette.trail, palette.rider);
  const side = size / share;
  const corner = (size - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${corner} ${corner + 2} ${side} ${side}">${content}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten(look === 'icon' && { background: palette.ground })
    .png({ palette: true })
    .toFile(join(ASSETS_DIR, `${name}.png`));
}

/** A tone that sweeps twice a second. */
function soundSiren(): Int16Array {
  let phase = 0;
  return Int16Array.from({ length: SAMPLE_RATE * SIREN_S }, (_, i) => {
    phase += (2 * Math.PI * (1100 + 400 * Math.sin((4 * Math.PI * i) / SAMPLE_RATE))) / SAMPLE_RATE;
    return 30_000 * Math.sin(phase);
  });
}

function monoWav(samples: Int16Array): Buffer {
  const words = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
  return Buffer.concat([
    Buffer.from('RIFF'),
    words(36 + samples.byteLength),
    Buffer.from('WAVEfmt '),
    words(16, 1 | (1 << 16), SAMPLE_RATE, 2 * SAMPLE_RATE, 2 | (16 << 16)),
    Buffer.from('data'),
    words(samples.byteLength),
    Buffer.from(samples.buffer),
  ]);
}

writeFileSync(join(ASSETS_DIR, 'siren.wav'), monoWav(soundSiren()));
writeFileSync(join(ASSETS_DIR, 'silence.wav'), monoWav(new Int16Array(SAMPLE_RATE)));
void Promise.all([
  drawMark('icon', 1024, 0.76, 'icon'),
  drawMark('mark', 1024, 0.5, 'clear'),
  drawMark('mark-white', 1024, 0.5, 'white'),
  drawMark('notification', 96, 0.95, 'white'),
]);

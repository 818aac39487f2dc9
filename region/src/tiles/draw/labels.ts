import { createCanvas, Path2D } from '@napi-rs/canvas';
import { TILE_SIZE_PX } from '@dustline/core/schemas/region';
import type { Box } from '../featureTable';
import {
  curvedWidth,
  direction,
  labelBoxes,
  measurePath,
  overlaps,
  textBlockSize,
  type Label,
  type Point,
} from '../label';
import { fontOf, LABEL_STYLES, LINE_HEIGHT } from '../style/labelStyles';
import { SYMBOLS, type SymbolName } from '../style/symbols';
import type { Tones } from '../style/shapeStyles';
import * as inks from './ink';
import type { Sheet } from './sheet';

const { mix } = inks;

const SIDE = TILE_SIZE_PX;
const HALO: Tones = { bright: '#FCFBF6E6', dark: '#10141AD9' };
const HALO_WIDTH = 2.8;
const TEXT_ON_DARK = '#FFFFFF';
const SHIELD_FILLS = { main: '#FFE066', minor: '#FFFFFF' };
/** How far the baseline lies below the middle of the letters, for their size. */
const BASELINE_DROP = 0.35;
/** Halos and leaning letters reach this far out of a label's boxes. */
const OVERHANG_POINTS = 8;

/** Kept from tile to tile, since each new canvas brings a full garbage collection nearer. */
const pen = createCanvas(SIDE, SIDE).getContext('2d');

/** A piece of text, centred on a point. */
interface Run {
  text: string;
  at: Point;
  angle: number;
}

function runsOf({ kind, text, points }: Label): Run[] {
  const { form, size } = LABEL_STYLES[kind];
  if (form !== 'curved') {
    const [x, y] = points[1];
    return text.split('\n').map((line, i, lines) => ({
      text: line,
      at: [x, y + (i - (lines.length - 1) / 2) * size * LINE_HEIGHT],
      angle: 0,
    }));
  }
  const path = measurePath(points);
  let along = (path.length - curvedWidth(kind, text)) / 2;
  return Array.from(text, (letter) => {
    const width = curvedWidth(kind, letter);
    const middle = along + width / 2;
    along += width;
    const [before, on, after] = [-0.7, 0, 0.7].map((offset) => path.at(middle + offset * size));
    return { text: letter, at: on, angle: direction(before, after) };
  });
}

function drawSymbol(symbol: SymbolName, [x, y]: Point): void {
  pen.save();
  pen.translate(x, y);
  pen.lineCap = 'round';
  for (const { path, fill, stroke, width = 1 } of SYMBOLS[symbol].marks) {
    const outline = new Path2D(path);
    pen.strokeStyle = stroke ?? 'transparent';
    pen.fillStyle = fill ?? 'transparent';
    pen.lineWidth = width;
    pen.stroke(outline);
    pen.fill(outline, 'evenodd');
  }
  pen.restore();
}

function drawShield({ kind, text, points: [, [x, y]] }: Label): void {
  const [width, height] = textBlockSize(kind, text);
  pen.beginPath();
  pen.roundRect(x - width / 2, y - height / 2, width, height, 4);
  pen.fillStyle = kind === 'mainNumber' ? SHIELD_FILLS.main : SHIELD_FILLS.minor;
  pen.fill();
  pen.strokeStyle = `${LABEL_STYLES[kind].color}99`;
  pen.lineWidth = 0.7;
  pen.stroke();
}

function drawLabel(label: Label, tone: keyof Tones): void {
  const style = LABEL_STYLES[label.kind];
  const runs = runsOf(label);
  const write = (method: 'strokeText' | 'fillText'): void => {
    for (const { text, at, angle } of runs) {
      pen.save();
      pen.translate(...at);
      pen.rotate(angle);
      pen[method](text, 0, style.size * BASELINE_DROP);
      pen.restore();
    }
  };
  pen.font = fontOf(style);
  pen.textAlign = 'center';
  pen.lineJoin = 'round';
  if (style.symbol) drawSymbol(style.symbol, label.points[0]);
  if (style.form === 'shield') drawShield(label);
  else {
    pen.strokeStyle = HALO[tone];
    pen.lineWidth = HALO_WIDTH;
    write('strokeText');
  }
  pen.fillStyle = tone === 'dark' && style.form !== 'shield' ? TEXT_ON_DARK : style.color;
  write('fillText');
}

/** Lays a box of the canvas, in pixels, over the map. */
function layOver(pixels: Int32Array, [left, top, right, bottom]: number[]): void {
  const { data } = pen.getImageData(left, top, right - left, bottom - top);
  const overlay = new Int32Array(data.buffer, data.byteOffset, data.length / 4);
  for (let row = top, from = 0; row < bottom; row++) {
    for (let at = row * SIDE + left; at < row * SIDE + right; at++, from++) {
      const ink = overlay[from];
      if (ink !== 0) pixels[at] = mix(pixels[at], ink, (ink >>> 24) + 1);
    }
  }
}

export function drawLabels({ pixels, size }: Sheet, labels: Label[], tone: keyof Tones): void {
  const scale = SIDE / size;
  for (const label of labels) {
    const boxes = labelBoxes(label)
      .map((box) => box.map((edge, i) => edge + (i < 2 ? -1 : 1) * OVERHANG_POINTS) as Box)
      .filter((box) => overlaps(box, [0, 0, size, size]));
    if (boxes.length === 0) continue;
    const edgesAt = (i: number): number[] => boxes.map((box) => box[i] * scale);
    pen.reset();
    pen.scale(scale, scale);
    drawLabel(label, tone);
    layOver(pixels, [
      ...[0, 1].map((i) => Math.floor(Math.max(0, Math.min(...edgesAt(i))))),
      ...[2, 3].map((i) => Math.ceil(Math.min(SIDE, Math.max(...edgesAt(i))))),
    ]);
  }
}

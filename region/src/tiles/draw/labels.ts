import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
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

const HALO: Tones = { bright: '#FCFBF6E6', dark: '#10141AD9' };
const HALO_WIDTH = 2.8;
const TEXT_ON_DARK = '#FFFFFF';
const SHIELD_FILLS = { main: '#FFE066', minor: '#FFFFFF' };
/** How far the baseline lies below the middle of the letters, for their size. */
const BASELINE_DROP = 0.35;
/** Halos and leaning letters reach this far out of a label's boxes. */
const OVERHANG_POINTS = 8;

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

function drawSymbol(pen: SKRSContext2D, symbol: SymbolName, [x, y]: Point): void {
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

function drawShield(pen: SKRSContext2D, { kind, text, points: [, [x, y]] }: Label): void {
  const [width, height] = textBlockSize(kind, text);
  pen.beginPath();
  pen.roundRect(x - width / 2, y - height / 2, width, height, 4);
  pen.fillStyle = kind === 'mainNumber' ? SHIELD_FILLS.main : SHIELD_FILLS.minor;
  pen.fill();
  pen.strokeStyle = `${LABEL_STYLES[kind].color}99`;
  pen.lineWidth = 0.7;
  pen.stroke();
}

function drawLabel(pen: SKRSContext2D, label: Label, tone: keyof Tones): void {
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
  if (style.symbol) drawSymbol(pen, style.symbol, label.points[0]);
  if (style.form === 'shield') drawShield(pen, label);
  else {
    pen.strokeStyle = HALO[tone];
    pen.lineWidth = HALO_WIDTH;
    write('strokeText');
  }
  pen.fillStyle = tone === 'dark' && style.form !== 'shield' ? TEXT_ON_DARK : style.color;
  write('fillText');
}

/** The canvas's colours are premultiplied, so they add to what their alpha leaves of the map. */
function layOver(pixels: Int32Array, overlay: Int32Array): void {
  for (let at = 0; at < overlay.length; at++) {
    if (overlay[at] === 0) continue;
    pixels[at] = mix(pixels[at], 0, (overlay[at] >>> 24) + 1) + (overlay[at] & 0xffffff);
  }
}

export function drawLabels({ pixels, size }: Sheet, labels: Label[], tone: keyof Tones): void {
  const inked = labels.map((label) => ({
    label,
    boxes: labelBoxes(label)
      .map((box) => box.map((edge, i) => edge + (i < 2 ? -1 : 1) * OVERHANG_POINTS) as Box)
      .filter((box) => overlaps(box, [0, 0, size, size])),
  }));
  const boxes = inked.flatMap((each) => each.boxes);
  if (boxes.length === 0) return;
  const scale = TILE_SIZE_PX / size;
  const top = Math.floor(scale * Math.max(0, Math.min(...boxes.map((box) => box[1]))));
  const bottom = Math.ceil(scale * Math.min(size, Math.max(...boxes.map((box) => box[3]))));
  const canvas = createCanvas(TILE_SIZE_PX, bottom - top);
  const pen = canvas.getContext('2d');
  pen.setTransform(scale, 0, 0, scale, 0, -top);
  pen.lineJoin = 'round';
  for (const each of inked) if (each.boxes.length > 0) drawLabel(pen, each.label, tone);
  const { buffer, byteOffset, length } = canvas.data();
  layOver(pixels.subarray(top * TILE_SIZE_PX), new Int32Array(buffer, byteOffset, length / 4));
}

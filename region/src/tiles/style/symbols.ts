/** An SVG path around the origin, in points. */
interface Mark {
  path: string;
  fill?: string;
  stroke?: string;
  width?: number;
}

const WHITE = '#FFFFFF';

const circle = (r: number): string => `M${-r} 0A${r} ${r} 0 1 0 ${r} 0A${r} ${r} 0 1 0 ${-r} 0Z`;

const badge = (fill: string, glyph: Mark): { radius: number; marks: Mark[] } => ({
  radius: 7.5,
  marks: [{ path: circle(6.6), fill, stroke: WHITE, width: 1.8 }, glyph],
});

const SADDLE = 'M-4-3.4Q0 0 4-3.4M-4 3.4Q0 0 4 3.4';
const GATE = 'M-3.5-3V3M3.5-3V3M-3.5-1.8H3.5L-3.5 1.8H3.5';
const WAVES = 'M-3.6-1.4q1.2-1.6 2.4 0t2.4 0t2.4 0M-3.6 1.8q1.2-1.6 2.4 0t2.4 0t2.4 0';

const symbols = {
  dot: { radius: 3, marks: [{ path: circle(1.7), fill: WHITE, stroke: '#30343C', width: 2.2 }] },
  peak: {
    radius: 4,
    marks: [{ path: 'M0-3.8L4 3H-4Z', fill: '#3B414B', stroke: WHITE, width: 1.4 }],
  },
  pass: {
    radius: 4.5,
    marks: [
      { path: SADDLE, stroke: WHITE, width: 3 },
      { path: SADDLE, stroke: '#22262E', width: 1.5 },
    ],
  },
  gate: {
    radius: 4.5,
    marks: [
      { path: GATE, stroke: WHITE, width: 3.4 },
      { path: GATE, stroke: '#30343C', width: 1.1 },
    ],
  },
  barrier: {
    radius: 5,
    marks: [
      { path: circle(4.4), fill: '#C9403F', stroke: WHITE, width: 1.6 },
      { path: 'M-2.8-.9H2.8V.9H-2.8Z', fill: WHITE },
    ],
  },
  ford: {
    radius: 5.5,
    marks: [
      { path: circle(5), fill: WHITE, stroke: '#2A79B0', width: 1.4 },
      { path: WAVES, stroke: '#2A79B0', width: 1.1 },
    ],
  },
  fuel: badge('#2F7DB5', {
    path: 'M-3.2-3.8H1.4V-.4H2.6V2H3.1V-2.4H4V2.9H1.8V.4H1.4V3.8H-3.2ZM-2.3-2.9V-.9H.5V-2.9Z',
    fill: WHITE,
  }),
  camp: badge('#4C8B52', { path: 'M0-4.2L4.3 3H1.4L0 0L-1.4 3H-4.3Z', fill: WHITE }),
  hut: badge('#4C8B52', { path: 'M0-4.2L4.3-.2H3V3.4H.9V.8H-.9V3.4H-3V-.2H-4.3Z', fill: WHITE }),
};

export type SymbolName = keyof typeof symbols;

/** Each mark is stroked and then filled. */
export const SYMBOLS: Record<SymbolName, { radius: number; marks: Mark[] }> = symbols;

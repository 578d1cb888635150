import { axisMarksOf, type ChartPoint, type ChartUnit, formatAxisMark } from '../reports/chart';
import { type Html, html } from './html';

const WIDTH = 520;
const HEIGHT = 112;
const PLOT = { left: 62, right: 500, top: 8, bottom: 92 };
const INK = { line: '#00796b', grid: '#e5e7eb', text: '#4b5563' };

/** The app's line chart, for a printed page. It takes the width of its container. */
export function lineChartSvg(points: ChartPoint[], unit: ChartUnit): Html {
  const marks = axisMarksOf(points, unit);
  const [lowest, highest] = [marks[0], marks[marks.length - 1]];
  const x = (index: number): number =>
    Math.round(PLOT.left + ((PLOT.right - PLOT.left) * index) / Math.max(points.length - 1, 1));
  const y = (value: number): number =>
    Math.round(PLOT.bottom - ((PLOT.bottom - PLOT.top) * (value - lowest)) / (highest - lowest));

  const grid = marks.map(
    mark =>
      html`<path
          d="M${PLOT.left} ${y(mark)}H${PLOT.right}"
          stroke="${mark === 0 ? INK.text : INK.grid}"
          stroke-width="0.5"
        />
        <text x="${PLOT.left - 8}" y="${y(mark) + 3}" text-anchor="end"
          >${formatAxisMark(mark, unit)}</text
        >`,
  );
  const dots = points.map(
    ({ label, value }, index) =>
      html`<circle cx="${x(index)}" cy="${y(value)}" r="2.5" fill="${INK.line}" />
        <text x="${x(index)}" y="${HEIGHT - 4}" text-anchor="middle">${label}</text>`,
  );
  const line = points.map(({ value }, index) => `${x(index)},${y(value)}`).join(' ');

  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" width="100%" font-size="8" fill="${INK.text}">
    ${grid}
    <polyline points="${line}" fill="none" stroke="${INK.line}" stroke-width="1.5" />
    ${dots}
  </svg>`;
}

import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { cornersOfMarks } from './marks';

type Draw = (pen: SKRSContext2D) => void;

const fill =
  (colour, x = 0, y = 0, width = 300, height = 400): Draw =>
  (pen) => {
    pen.fillStyle = colour;
    pen.fillRect(x, y, width, height);
  };

const paperInShade: Draw = (pen) => {
  const light = pen.createLinearGradient(0, 0, 300, 400);
  light.addColorStop(0, '#f2ead8');
  light.addColorStop(1, '#8c867a');
  fill(light)(pen);
};

function marksOf(...steps: Draw[]) {
  const canvas = createCanvas(300, 400);
  steps.forEach((draw) => draw(canvas.getContext('2d')));
  return cornersOfMarks(canvas.toBuffer('image/png')).flatMap(({ x, y }) => [x, y]);
}

test.each([
  ['blue ink on paper in shade', paperInShade, '#2b3a8f'],
  ['black on nothing', () => {}, 'black'],
  ['pale yellow on white', fill('white'), '#ffffb0'],
  ['light grey on white', fill('white'), '#d8d8d8'],
])('%s is kept whole, with at most two pixels of its ground', (_, ground, ink) => {
  expect(marksOf(ground, fill(ink, 100, 150, 80, 1), fill(ink, 200, 190, 2, 2))).toEqual([98, 148, 204, 194]);
});

test('a logo’s own coloured ground is part of it', () => {
  expect(marksOf(fill('#c62828'), fill('white', 100, 150, 80, 40))).toEqual([-2, -2, 300, 400]);
});

test('blank paper has no marks', () => expect(marksOf(paperInShade)).toEqual([]));

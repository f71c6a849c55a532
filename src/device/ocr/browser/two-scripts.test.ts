import { merged } from './two-scripts';

const hindi = [{ text: 'हल्दी', from: 0.05, to: 0.95, sureness: 0.85 }];
const textOf = (text, to) => merged([{ text, from: 0.05, to, sureness: 0.9 }], hindi, false)[0].text;

test('a sure Hindi word beats letters that were seen in only part of it, but not a whole word or a figure', () => {
  expect([textOf('gm', 0.5), textOf('Gold', 0.95), textOf('38', 0.5)]).toEqual(['हल्दी', 'Gold', '38']);
});

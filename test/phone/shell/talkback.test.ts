import { screen } from 'expo-router/testing-library';
import { liveTexts } from '@test/fakes/talkback';
import { launch, launchShop, tap, until } from '../app';

const hears = (words: RegExp) =>
  until(() => expect(liveTexts(screen.UNSAFE_root)).toContainEqual(expect.stringMatching(words)));

test('TalkBack reads the total as it changes, and what is left to pay', async () => {
  await launchShop();
  await tap('New bill', 'Add Masala Tea', 'Add Masala Tea');
  await hears(/Total.*₹3\d/);
  await tap('Save');
  expect(liveTexts(screen.UNSAFE_root)).toEqual([]);
  await tap(/^Part or\sother/, 'Part or split payment');
  await hears(/₹32/);
});

test('TalkBack reads a field’s error', async () => {
  await launch();
  await tap('Create your business', 'Save');
  await hears(/Fill this in/);
});

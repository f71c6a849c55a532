import { Platform } from 'react-native';
import { phone } from '@test/fakes/phone';
import { tapFeedback } from './haptics';

test("a tap uses the system's own touch feedback", () => {
  tapFeedback();
  expect(phone.haptics).toEqual([Platform.OS === 'android' ? 'virtual-key' : 'selection']);
});

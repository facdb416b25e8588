import { getAvailableVoicesAsync, speak } from 'expo-speech';

import { createNativeSpeech } from '../speech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 31,
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

function listSpokenTexts() {
  return speak.mock.calls.map(([text]) => text);
}

beforeEach(() => {
  speak.mockReset();
  speak.mockImplementation((_text, options) => options.onDone());
  getAvailableVoicesAsync.mockResolvedValue([
    { language: 'en_GB' },
    { language: 'hi-IN' },
  ]);
});

test('Hindi is requested without a region', async () => {
  expect(await createNativeSpeech().speak('नमस्ते', 'hi')).toBe('finished');
  expect(speak.mock.lastCall[1].language).toBe('hi');
});

test('a missing voice is reported and nothing is spoken', async () => {
  getAvailableVoicesAsync.mockResolvedValue([{ language: 'en-US' }]);

  expect(await createNativeSpeech().speak('नमस्ते', 'hi')).toBe(
    'voiceUnavailable',
  );
  expect(speak).not.toHaveBeenCalled();
});

test.each([
  [
    'sentences',
    'Do your duty. Leave its fruit to God.',
    ['Do your duty. ', 'Leave its fruit to God.'],
  ],
  [
    'dandas',
    'अपना कर्म करो। फल की चिंता छोड़ दो।',
    ['अपना कर्म करो। ', 'फल की चिंता छोड़ दो।'],
  ],
  [
    'words',
    'one two three four five six seven',
    ['one two three four five six ', 'seven'],
  ],
  ['the limit', 'a'.repeat(35), ['a'.repeat(30), 'a'.repeat(5)]],
])('a long text is split at %s', async (_boundary, text, expected) => {
  await createNativeSpeech().speak(text, 'en');

  expect(listSpokenTexts()).toEqual(expected);
});

test('stopping between two chunks skips the second', async () => {
  const speech = createNativeSpeech();
  speak.mockImplementation((_text, options) => {
    options.onDone();
    speech.stop();
  });

  expect(await speech.speak('a'.repeat(35), 'en')).toBe('stopped');
  expect(speak).toHaveBeenCalledTimes(1);
});

test('a new text replaces one that has not started', async () => {
  const speech = createNativeSpeech();

  const results = await Promise.all([
    speech.speak('first', 'en'),
    speech.speak('second', 'en'),
  ]);

  expect(results).toEqual(['stopped', 'finished']);
  expect(listSpokenTexts()).toEqual(['second']);
});

test('an unavailable engine is a failure', async () => {
  getAvailableVoicesAsync.mockRejectedValue(new Error('engine unavailable'));

  expect(await createNativeSpeech().speak('text', 'en')).toBe('failed');
});

import Speech from '@mhpdev/react-native-speech';
import { AccessibilityInfo, NativeModules, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import { stepFeedback } from '../../../src/services/native/stepFeedback';

jest.mock('@mhpdev/react-native-speech', () => ({ stop: jest.fn(), speak: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
// The library's JavaScript runs over a fake of its native module.
jest.mock('react-native-sound', () => {
  jest.requireActual('react-native').NativeModules.RNSound = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getDirectories: () => ({ MainBundlePath: '/Stillpour.app' }),
    prepare: jest.fn((_path, _key, _options, onLoad) => setImmediate(onLoad, null, {})),
    play: jest.fn(),
    release: jest.fn(),
  };
  return jest.requireActual('react-native-sound');
});

const { prepare, play, release } = NativeModules.RNSound;

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

describe('chimes', () => {
  it.each(['pour', 'stop', 'done'] as const)('plays the bundled %s chime', async chime => {
    await stepFeedback.playChime(chime);

    const [filePath, playerKey] = prepare.mock.lastCall;
    expect(filePath).toBe(`/Stillpour.app/chime_${chime}.wav`);
    expect(play).toHaveBeenCalledWith(playerKey, expect.any(Function));
  });

  it('releases the player only when the chime has ended', async () => {
    await stepFeedback.playChime('pour');
    const [playerKey, onEnd] = play.mock.lastCall;
    expect(release).not.toHaveBeenCalled();

    onEnd(true);

    expect(release).toHaveBeenCalledWith(playerKey);
  });

  it('rejects when the sound cannot be loaded', async () => {
    prepare.mockImplementationOnce((_path, _key, _options, onLoad) =>
      setImmediate(onLoad, { message: 'resource not found' }),
    );

    await expect(stepFeedback.playChime('stop')).rejects.toThrow(
      'chime_stop.wav: resource not found',
    );
  });
});

describe('speech', () => {
  it('speaks in the given language without changing the audio session', async () => {
    await stepFeedback.speakText('Despeje', 'pt-BR');

    expect(Speech.speak).toHaveBeenCalledWith('Despeje', {
      language: 'pt-BR',
      rate: expect.any(Number),
      ducking: false,
      silentMode: 'obey',
    });
  });

  it.each([
    ['ios', 0.5],
    ['android', 1],
  ] as const)('speaks at the normal rate of %s', async (platform, expectedRate) => {
    Platform.OS = platform;

    await stepFeedback.speakText('Wait', 'en-US');

    const [, options] = jest.mocked(Speech.speak).mock.lastCall;
    expect(options.rate).toBe(expectedRate);
  });

  it('stops earlier speech first', async () => {
    await stepFeedback.speakText('Wait', 'en-US');

    const [stopOrder] = jest.mocked(Speech.stop).mock.invocationCallOrder;
    const [speakOrder] = jest.mocked(Speech.speak).mock.invocationCallOrder;
    expect(stopOrder).toBeLessThan(speakOrder);
  });
});

it('triggers one heavy haptic', async () => {
  await stepFeedback.triggerHaptic();

  expect(jest.mocked(trigger).mock.calls).toEqual([['impactHeavy', expect.anything()]]);
});

it('passes an announcement to the screen reader', async () => {
  await stepFeedback.announceText('Pour to 100 grams');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Pour to 100 grams');
});

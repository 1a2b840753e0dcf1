/** Synthesizes the step chimes into assets/sounds as 16-bit mono PCM, which both platforms play. */
import { writeFileSync } from 'node:fs';
import wavefile from 'wavefile';

const OUTPUT_DIRECTORY = new URL('../assets/sounds/', import.meta.url);
const SAMPLE_RATE_HZ = 44_100;
const PEAK_SAMPLE_VALUE = 0.85 * 0x7fff;
const ATTACK_SEC = 0.004;
const FADE_OUT_SEC = 0.12;

const PITCHES_HZ = { C5: 523.25, E5: 659.26, G5: 783.99, C6: 1046.5, D6: 1174.66 };

const BELL_PARTIALS = [
  { frequencyRatio: 1, gain: 1, decaySec: 0.3 },
  { frequencyRatio: 2, gain: 0.28, decaySec: 0.17 },
  { frequencyRatio: 3.01, gain: 0.09, decaySec: 0.09 },
  { frequencyRatio: 5.4, gain: 0.03, decaySec: 0.04 },
];

const MARIMBA_PARTIALS = [
  { frequencyRatio: 1, gain: 1, decaySec: 0.13 },
  { frequencyRatio: 4, gain: 0.3, decaySec: 0.035 },
  { frequencyRatio: 9.2, gain: 0.05, decaySec: 0.012 },
];

/** The chimes differ in contour, timbre and length: rising, falling and dry, and a full chord. */
const CHIMES = {
  pour: { partials: BELL_PARTIALS, notes: ['G5', 'D6'], intervalSec: 0.13, durationSec: 1.1 },
  stop: { partials: MARIMBA_PARTIALS, notes: ['G5', 'C5'], intervalSec: 0.17, durationSec: 0.75 },
  done: {
    partials: BELL_PARTIALS,
    notes: ['C5', 'E5', 'G5', 'C6'],
    intervalSec: 0.15,
    durationSec: 1.8,
  },
};

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

function sampleNote(partials, pitchHz, noteTimeSec) {
  if (noteTimeSec < 0) {
    return 0;
  }
  const attackGain = Math.min(1, noteTimeSec / ATTACK_SEC);
  const partialSamples = partials.map(
    ({ frequencyRatio, gain, decaySec }) =>
      gain *
      Math.exp(-noteTimeSec / decaySec) *
      Math.sin(2 * Math.PI * pitchHz * frequencyRatio * noteTimeSec),
  );
  return attackGain * sumValues(partialSamples);
}

function sampleChime({ partials, notes, intervalSec, durationSec }, timeSec) {
  const fadeOutGain = Math.min(1, (durationSec - timeSec) / FADE_OUT_SEC);
  const noteSamples = notes.map((note, noteIndex) =>
    sampleNote(partials, PITCHES_HZ[note], timeSec - noteIndex * intervalSec),
  );
  return fadeOutGain * sumValues(noteSamples);
}

function renderChime(chime) {
  const sampleCount = Math.round(chime.durationSec * SAMPLE_RATE_HZ);
  const samples = Array.from({ length: sampleCount }, (_, sampleIndex) =>
    sampleChime(chime, sampleIndex / SAMPLE_RATE_HZ),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map(sample => Math.round((sample / peak) * PEAK_SAMPLE_VALUE));
}

for (const [name, chime] of Object.entries(CHIMES)) {
  const waveFile = new wavefile.WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', renderChime(chime));
  writeFileSync(new URL(`chime_${name}.wav`, OUTPUT_DIRECTORY), waveFile.toBuffer());
}

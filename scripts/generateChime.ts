// Writes assets/chime.wav. Run with `npx tsx scripts/generateChime.ts`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** The highest partial is 3,520 Hz, so a higher rate would only enlarge the app. */
const SAMPLE_RATE_HZ = 8000;
/** iOS replaces a notification sound of 30 seconds or more with its default. */
const DURATION_SECONDS = 22;
const PEAK_AMPLITUDE = 0.8;
const ATTACK_SECONDS = 0.012;
const FADE_OUT_SECONDS = 1.5;

/** D major pentatonic, in the range that a phone's speaker reproduces. */
const PHRASE = [
  { startSeconds: 0, frequencyHz: 587.33 },
  { startSeconds: 0.7, frequencyHz: 739.99 },
  { startSeconds: 1.4, frequencyHz: 880 },
  { startSeconds: 2.8, frequencyHz: 659.26 },
  { startSeconds: 3.5, frequencyHz: 587.33 },
];
/** Each repetition is louder than the previous one. */
const REPETITIONS = [
  { startSeconds: 0.1, gain: 0.55 },
  { startSeconds: 7.6, gain: 0.8 },
  { startSeconds: 15.1, gain: 1 },
];
/** Higher partials decay faster, as in a struck bar. The detuned one adds a slow beat. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decaySeconds: 1.3 },
  { frequencyRatio: 1.003, gain: 0.25, decaySeconds: 1.6 },
  { frequencyRatio: 2, gain: 0.22, decaySeconds: 0.6 },
  { frequencyRatio: 4, gain: 0.06, decaySeconds: 0.2 },
];

function calculateNoteSample(frequencyHz: number, elapsedSeconds: number): number {
  if (elapsedSeconds < 0) return 0;
  const attackGain = Math.min(1, elapsedSeconds / ATTACK_SECONDS);
  return PARTIALS.reduce((sum, { frequencyRatio, gain, decaySeconds }) => {
    const phase = 2 * Math.PI * frequencyHz * frequencyRatio * elapsedSeconds;
    return sum + attackGain * gain * Math.exp(-elapsedSeconds / decaySeconds) * Math.sin(phase);
  }, 0);
}

function calculateSample(timeSeconds: number): number {
  let sample = 0;
  for (const repetition of REPETITIONS) {
    for (const note of PHRASE) {
      const elapsedSeconds = timeSeconds - repetition.startSeconds - note.startSeconds;
      sample += repetition.gain * calculateNoteSample(note.frequencyHz, elapsedSeconds);
    }
  }
  return sample * Math.min(1, (DURATION_SECONDS - timeSeconds) / FADE_OUT_SECONDS);
}

/** Encodes mono 16-bit linear PCM, which both systems accept as a notification sound. */
function encodeWav(samples: number[]): Buffer {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const data = Buffer.alloc(samples.length * 2);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round((sample / peak) * PEAK_AMPLITUDE * 32_767), index * 2),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const samples = Array.from({ length: DURATION_SECONDS * SAMPLE_RATE_HZ }, (_, index) =>
  calculateSample(index / SAMPLE_RATE_HZ),
);
writeFileSync(join(__dirname, '../assets/chime.wav'), encodeWav(samples));

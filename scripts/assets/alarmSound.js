/** The alarm sound as a WAV file: a repeated rising figure of square-wave tones. iOS requires less than 30 s. */

const SAMPLE_RATE_HZ = 8000;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
const MAX_SAMPLE_VALUE = 32767;

/** One figure; 0 is a rest. */
const TONE_FREQUENCIES_HZ = [523, 784, 1047, 523, 784, 1047, 1319, 1319, 0, 0];
const TONE_DURATION_SEC = 0.15;
const FADE_DURATION_SEC = 0.012;
const FIGURE_COUNT = 16;
/** The gains of the first figures. The others have a gain of 1. */
const INITIAL_GAINS = [0.5, 0.75];

/** A square wave without the harmonics that the sample rate cannot represent. Its peak is below 1. */
function computeSquareWave(frequencyHz, timeSec) {
  let value = 0;
  for (let harmonic = 1; frequencyHz > 0 && harmonic * frequencyHz < SAMPLE_RATE_HZ / 2; harmonic += 2) {
    value += Math.sin(2 * Math.PI * harmonic * frequencyHz * timeSec) / harmonic;
  }
  return value;
}

function synthesizeTone(frequencyHz, gain) {
  return Array.from({ length: TONE_DURATION_SEC * SAMPLE_RATE_HZ }, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, Math.min(timeSec, TONE_DURATION_SEC - timeSec) / FADE_DURATION_SEC);
    return gain * envelope * computeSquareWave(frequencyHz, timeSec);
  });
}

function encodeWav(samples) {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const bytes = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  bytes.write("RIFF", 0);
  bytes.writeUInt32LE(bytes.length - 8, 4);
  bytes.write("WAVEfmt ", 8);
  bytes.writeUInt32LE(16, 16); // format chunk size
  bytes.writeUInt16LE(1, 20); // linear PCM
  bytes.writeUInt16LE(1, 22); // channel count
  bytes.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  bytes.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  bytes.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  bytes.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  bytes.write("data", 36);
  bytes.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) => {
    bytes.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE);
  });
  return bytes;
}

export function buildAlarmSound() {
  const gains = Array.from({ length: FIGURE_COUNT }, (_, figureIndex) => INITIAL_GAINS[figureIndex] ?? 1);
  return encodeWav(
    gains.flatMap((gain) => TONE_FREQUENCIES_HZ.flatMap((frequencyHz) => synthesizeTone(frequencyHz, gain))),
  );
}

// Two falling bell notes, as 16-bit mono WAV.
const RATE = 16000;
const SECONDS = 0.9;
const NOTES = [
  {hertz: 987.77, start: 0},
  {hertz: 783.99, start: 0.22},
];

function bell({hertz, start}, time) {
  const age = Math.max(0, time - start);
  const phase = 2 * Math.PI * hertz * age;
  const tone =
    Math.sin(phase) + 0.35 * Math.sin(2 * phase) * Math.exp(-8 * age);
  return tone * Math.min(1, age / 0.004) * Math.exp(-5.5 * age);
}

function header(dataBytes) {
  const bytes = Buffer.from('RIFF....WAVEfmt '.padEnd(36, '.') + 'data....');
  bytes.writeUInt32LE(36 + dataBytes, 4);
  bytes.writeUInt32LE(16, 16); // length of the format block
  bytes.writeUInt16LE(1, 20); // PCM
  bytes.writeUInt16LE(1, 22); // channels
  bytes.writeUInt32LE(RATE, 24);
  bytes.writeUInt32LE(RATE * 2, 28); // bytes a second
  bytes.writeUInt16LE(2, 32); // bytes a sample
  bytes.writeUInt16LE(16, 34); // bits a sample
  bytes.writeUInt32LE(dataBytes, 40);
  return bytes;
}

export function chimeWav() {
  const samples = Int16Array.from({length: RATE * SECONDS}, (_, index) => {
    const time = index / RATE;
    const fade = Math.min(1, (SECONDS - time) / 0.1);
    const level = NOTES.reduce((sum, note) => sum + bell(note, time), 0);
    return 21000 * fade * level;
  });
  return Buffer.concat([
    header(samples.byteLength),
    Buffer.from(samples.buffer),
  ]);
}

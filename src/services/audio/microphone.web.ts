import { takeOfSamples, WAV_RATE } from '../../domain/voice/wav';
import { MicrophoneDeniedError, TICK_MS, type Microphone } from './audioPorts';

async function listen(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({
      audio: { channelCount: 1 },
    });
  } catch (error) {
    throw error instanceof DOMException && error.name === 'NotAllowedError'
      ? new MicrophoneDeniedError()
      : error;
  }
}

/** Browsers record formats that an iPhone cannot play, so the sound is turned into WAV. */
async function takeOfChunks(chunks: Blob[]) {
  const encoded = await new Blob(chunks).arrayBuffer();
  if (encoded.byteLength === 0) {
    return takeOfSamples(new Float32Array());
  }
  const decoder = new OfflineAudioContext(1, 1, WAV_RATE);
  const sound = await decoder.decodeAudioData(encoded);
  return takeOfSamples(sound.getChannelData(0));
}

const nextEvent = (recorder: MediaRecorder, type: string) =>
  new Promise(fired => recorder.addEventListener(type, fired, { once: true }));

export const microphone: Microphone = {
  isDenied: async () =>
    (await navigator.permissions.query({ name: 'microphone' })).state ===
    'denied',

  async record(onTick) {
    const stream = await listen();
    const chunks: Blob[] = [];
    const recorder = new MediaRecorder(stream);
    recorder.ondataavailable = ({ data }) => chunks.push(data);
    const stopped = nextEvent(recorder, 'stop');
    recorder.start();

    const context = new AudioContext();
    const meter = new AnalyserNode(context, { fftSize: 4096 });
    context.createMediaStreamSource(stream).connect(meter);
    const wave = new Float32Array(meter.fftSize);

    let ms = 0;
    let countedUpTo = performance.now();
    const ticker = setInterval(() => {
      const now = performance.now();
      if (recorder.state === 'recording' && !stream.getTracks()[0]?.muted) {
        ms += now - countedUpTo;
        meter.getFloatTimeDomainData(wave);
        const power = wave.reduce((sum, x) => sum + x * x, 0) / wave.length;
        onTick({ ms, decibels: 10 * Math.log10(power) });
      }
      countedUpTo = now;
    }, TICK_MS);

    return {
      pause: async () => recorder.pause(),
      resume: async () => recorder.resume(),
      async soFar() {
        recorder.requestData();
        await nextEvent(recorder, 'dataavailable');
        return takeOfChunks(chunks);
      },
      async stop() {
        clearInterval(ticker);
        recorder.stop();
        await stopped;
        stream.getTracks().forEach(track => track.stop());
        void context.close();
        return takeOfChunks(chunks);
      },
    };
  },
};

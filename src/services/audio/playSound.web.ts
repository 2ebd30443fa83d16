import { TICK_MS, type Playback, type PlaySound } from './audioPorts';

export const playSound: PlaySound = async (
  bytes,
  { fromMs, speed, onPosition, onEnd },
) => {
  const url = URL.createObjectURL(new Blob([bytes.slice()]));
  const audio = new Audio(url);
  audio.currentTime = fromMs / 1000;
  audio.playbackRate = speed;
  audio.onended = () => onEnd();
  const ticker = setInterval(() => {
    if (Number.isFinite(audio.duration)) {
      onPosition(audio.currentTime * 1000, audio.duration * 1000);
    }
  }, TICK_MS);

  const playback: Playback = {
    async seek(ms) {
      audio.currentTime = ms / 1000;
    },
    async setSpeed(rate) {
      audio.playbackRate = rate;
    },
    async stop() {
      clearInterval(ticker);
      audio.pause();
      URL.revokeObjectURL(url);
    },
  };
  try {
    await audio.play();
  } catch (error) {
    await playback.stop();
    throw error;
  }
  return playback;
};

import { silent, type Progress } from '../progress';

const WIDTH = 30;
const REDRAW_MS = 100;

const bar: Progress = (stage, total) => {
  let done = 0;
  let drawnAt = 0;
  return () => {
    done += 1;
    if (done < total && Date.now() - drawnAt < REDRAW_MS) {
      return;
    }
    drawnAt = Date.now();
    const filled = '#'.repeat((WIDTH * done) / total).padEnd(WIDTH, '-');
    const end = done === total ? '\n' : '';
    process.stderr.write(
      `\r${stage.padEnd(9)}[${filled}] ${done}/${total}${end}`,
    );
  };
};

/** Drawn on a terminal only, so that logs and pipes stay clean. */
export const progressBar: Progress = process.stderr.isTTY ? bar : silent;

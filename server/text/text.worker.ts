import { isMainThread, parentPort, Worker } from 'node:worker_threads';
import type { Ocr } from './ocr';
import type { Outcome, Step } from './steps';
import type { TextLayer } from './textLayer';

const WATCH_MS = 50;

/** The process's own thread only passes messages, so it can end a reader that is stuck or swollen. */
function supervise(memoryBytes: number) {
  const reader = new Worker(new URL(import.meta.url));
  const end = () => process.kill(process.pid, 'SIGKILL');
  const fail = (error: string) =>
    process.send!({ error } satisfies Outcome, end);
  process.on('message', step => reader.postMessage(step));
  process.on('disconnect', end);
  reader.on('message', outcome => process.send!(outcome));
  reader.on('error', error => fail(String(error)));
  setInterval(() => {
    if (process.memoryUsage.rss() > memoryBytes) {
      fail('It needs more memory than is allowed');
    }
  }, WATCH_MS);
}

function serve(port: NonNullable<typeof parentPort>) {
  let file: Extract<Step, { kind: 'open' }>;
  let layer: TextLayer | undefined;
  let ocr: Ocr | undefined;

  async function perform(step: Step) {
    if (step.kind === 'open') {
      await layer?.close();
      ocr?.closeFile();
      file = step;
      layer = await (await import('./textLayer')).openTextLayer(step.path);
      return layer?.pages ?? 0;
    }
    if (step.kind === 'text') {
      return { text: await layer!.read(step.page) };
    }
    ocr ??= new (await import('./ocr')).Ocr(file.ocrFolder);
    return ocr.read(file.path, step.page);
  }

  port.on('message', (step: Step) =>
    perform(step).then(
      value => port.postMessage({ value } satisfies Outcome),
      error => port.postMessage({ error: String(error) } satisfies Outcome),
    ),
  );
}

if (isMainThread) {
  supervise(Number(process.argv[2]));
} else {
  serve(parentPort!);
}

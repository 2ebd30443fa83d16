import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import type { Outcome, Result, Step } from './steps';

/** A process that reads PDFs at low priority, so that a hostile or huge one cannot harm the server. */
export class ReaderProcess {
  private readonly child: ChildProcess;
  private readonly ended = new AbortController();

  constructor(script: URL, memoryBytes: number) {
    this.child = fork(script, [`${memoryBytes}`], {
      execArgv: [],
      env: {},
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    this.child.on('error', error => this.ended.abort(error));
    this.child.on('close', () =>
      this.ended.abort(new Error('The reader stopped')),
    );
    if (this.child.pid !== undefined) {
      setPriority(this.child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
    }
  }

  /** Rejects if the step fails, takes longer than `ms` or is aborted. The process is then of no more use. */
  async perform(step: Step, ms: number, signal: AbortSignal): Promise<Result> {
    const stop = () => this.ended.abort(signal.reason);
    const timer = setTimeout(
      () => this.ended.abort(new Error('It takes longer than is allowed')),
      ms,
    );
    signal.addEventListener('abort', stop);
    try {
      signal.throwIfAborted();
      this.child.send(step);
      const [outcome] = (await once(this.child, 'message', {
        signal: this.ended.signal,
      })) as [Outcome];
      if ('error' in outcome) {
        throw new Error(outcome.error);
      }
      return outcome.value;
    } catch (error) {
      throw this.ended.signal.reason ?? error;
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', stop);
    }
  }

  kill(): void {
    this.child.kill('SIGKILL');
  }
}

import {retryDelay} from './backoff';

/** Runs a task one at a time: again if asked meanwhile, and later if it fails. */
export class RetryingTask {
  private running?: Promise<void>;
  private askedAgain = false;
  private failures = 0;
  private retry?: ReturnType<typeof setTimeout>;
  private stopped = false;

  constructor(private readonly task: () => Promise<void>) {}

  /** Settles with a run that began after this call. */
  run() {
    this.askedAgain = true;
    this.running ??= this.repeat();
    return this.running;
  }

  /** For callers that leave a failure to the retry. */
  readonly request = () => void this.run().catch(() => undefined);

  /** Resolves once no run is under way. */
  async stop() {
    this.stopped = true;
    clearTimeout(this.retry);
    await this.running?.catch(() => undefined);
  }

  private async repeat() {
    clearTimeout(this.retry);
    // Lets `running` be set first, and joins requests made in the same tick.
    await Promise.resolve();
    try {
      while (this.askedAgain && !this.stopped) {
        this.askedAgain = false;
        await this.task();
      }
      this.failures = 0;
    } catch (error) {
      if (!this.stopped) {
        const delay = retryDelay(++this.failures, error);
        this.retry = setTimeout(this.request, delay);
      }
      throw error;
    } finally {
      this.running = undefined;
    }
  }
}

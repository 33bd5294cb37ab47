export class Emitter<Args extends unknown[] = []> {
  private readonly listeners = new Set<(...args: Args) => void>();

  /** Returns the way to stop listening. */
  readonly on = (listener: (...args: Args) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(...args: Args) {
    [...this.listeners].forEach(listener => listener(...args));
  }
}

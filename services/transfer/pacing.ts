const SLICE_MS = 25;

export class Cancelled extends Error {}

/** A `Pause` that lets the screen draw now and then, and throws once aborted. */
export function createPause(signal?: AbortSignal) {
  let sliceStart = Date.now();
  const stopIfCancelled = () => {
    if (signal?.aborted) {
      throw new Cancelled();
    }
  };
  return () => {
    stopIfCancelled();
    if (Date.now() - sliceStart < SLICE_MS) {
      return undefined;
    }
    return new Promise<void>(resolve => setTimeout(resolve, 0)).then(() => {
      sliceStart = Date.now();
      stopIfCancelled();
    });
  };
}

/** Passes a fraction on only when it has moved by a whole per cent. */
export function byPercent(report: (fraction: number) => void) {
  let last = -1;
  return (fraction: number) => {
    const percent = Math.floor(fraction * 100);
    if (percent !== last) {
      last = percent;
      report(fraction);
    }
  };
}

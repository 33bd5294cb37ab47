/** Keeps the `size` entries of lowest cost among those offered. */
export class Shortlist {
  readonly entries: number[] = [];
  private readonly costs: number[] = [];
  /** What an offer must beat. Checking it first saves a call in a hot loop. */
  bar = Infinity;

  constructor(private readonly size: number) {}

  offer(entry: number, cost: number) {
    const {entries, costs, size} = this;
    let at = costs.length;
    while (at > 0 && costs[at - 1]! > cost) {
      at--;
    }
    entries.splice(at, 0, entry);
    costs.splice(at, 0, cost);
    if (costs.length >= size) {
      entries.length = costs.length = size;
      this.bar = costs[size - 1]!;
    }
  }
}

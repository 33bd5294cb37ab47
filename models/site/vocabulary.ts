const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const FEW_NEW_WORDS = 50;

/** What the diver may have meant, had one letter not slipped. */
function corrections(typed: string) {
  const letters = new Set(LETTERS + typed);
  const meant = new Set([typed.slice(0, -1)]);
  // A slip in the last letter is covered by the prefix without it.
  for (let at = 0; at < typed.length; at++) {
    const [before, letter] = [typed.slice(0, at), typed.charAt(at)];
    const after = typed.slice(at + 1);
    if (after) {
      meant.add(before + after);
      meant.add(before + after.charAt(0) + letter + after.slice(1));
      for (const other of letters) {
        meant.add(before + other + after).add(before + other + letter + after);
      }
    }
  }
  return meant;
}

/** Words, each with the numbers of the entries that hold it. */
export class Vocabulary {
  private readonly entries = new Map<string, number[]>();
  private sorted: string[] = [];
  /** Beside `sorted`, so that a prefix is one slice. */
  private sortedEntries: number[][] = [];
  private unsorted: string[] = [];

  add(word: string, entry: number) {
    const known = this.entries.get(word);
    if (known) {
      known.push(entry);
    } else {
      this.entries.set(word, [entry]);
      this.unsorted.push(word);
    }
  }

  exactly = (word: string) => this.entries.get(word) ?? [];

  startingWith(prefix: string) {
    this.sort();
    const from = this.placeOf(prefix);
    return this.sorted[from]?.startsWith(prefix)
      ? this.sortedEntries.slice(from, this.placeOf(`${prefix}\uffff`))
      : [];
  }

  /** As `startingWith`, forgiving one wrong, missing, extra or swapped letter. */
  startingNearly = (prefix: string) =>
    [...corrections(prefix)].flatMap(meant => this.startingWith(meant));

  /** Searching does this when needed; call it to pay at a better moment. */
  sort() {
    if (this.unsorted.length > FEW_NEW_WORDS) {
      this.sorted = this.sorted.concat(this.unsorted).sort();
      this.sortedEntries = this.sorted.map(this.exactly);
      this.unsorted = [];
    }
    for (let word; (word = this.unsorted.pop());) {
      const at = this.placeOf(word);
      this.sorted.splice(at, 0, word);
      this.sortedEntries.splice(at, 0, this.exactly(word));
    }
  }

  private placeOf(word: string) {
    let [low, high] = [0, this.sorted.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.sorted[middle]! < word) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}

import type {Draft} from './draft';
import type {Dialect} from './xml/splitter';

/** One format's reading of one document. */
export interface Reader extends Dialect {
  /**
   * A function for each dive met so far. They are called once the document has
   * proved whole, since a dive may refer to a site that is defined after it.
   */
  dives: (() => Draft)[];
}

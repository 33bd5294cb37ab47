import type {Media, MediaSize} from '../../models/media';

/** An upload made fit to serve: the path of each of its sizes. */
export interface Prepared extends Omit<Media, 'id' | 'kind'> {
  contentType: string;
  files: Partial<Record<MediaSize, string>>;
}

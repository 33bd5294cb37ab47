import type {Position, Region} from '../../models/geo';

export interface MapMarker extends Position {
  key: string;
  label: string;
  /** The number on a cluster; a single pin has none. */
  badge?: string;
  /** Drawn paler. */
  minor?: boolean;
  onPress?(): void;
}

export interface MapProps {
  label: string;
  /** The map moves here whenever it is given another object. */
  focus: Region;
  markers: MapMarker[];
  /** A picture that takes no touches. */
  still?: boolean;
  /** Where the diver is. */
  here?: Position;
  dark: boolean;
  colors: Record<
    | 'brand'
    | 'onBrand'
    | 'accent'
    | 'outline'
    | 'page'
    | 'text'
    | 'sea'
    | 'land',
    string
  >;
  zoomLabels: {in: string; out: string};
  onMoved?(region: Region): void;
  onPress?(position: Position): void;
}

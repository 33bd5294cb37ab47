/** Fills its parent, and shows the first frame until it plays. */
export interface VideoPlayerProps {
  source: {uri: string; headers?: Record<string, string>};
  /** Plays, with the platform's own controls. */
  playing: boolean;
  onEnd?(): void;
  onError?(): void;
}

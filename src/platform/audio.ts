export interface RecordedClip {
  mimeType: string;
  contentBase64: string;
}

export interface RecordingProgress {
  elapsedMs: number;
  /** The input level in [0, 1]. */
  level: number;
}

export interface VoiceRecorder {
  startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void>;
  stopRecording(): Promise<RecordedClip>;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

export interface VoicePlayer {
  /** Stops the current playback first. url is an HTTP(S) URL. */
  startPlayback(url: string, listener: PlaybackListener): Promise<void>;
  stopPlayback(): Promise<void>;
}

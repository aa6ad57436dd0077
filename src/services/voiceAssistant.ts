export interface VoiceActions {
  layWrapper(): void;
  /** `count` is `null` while the journal's lock is on. */
  wrappersThisWeek(): { count: number | null; spokenLine: string };
}

export interface VoiceAssistant {
  /** Routes the system's voice requests to `actions`. Returns the function that disconnects. */
  connect(actions: VoiceActions): () => void;
}

export interface BackgroundTask {
  /** Releases the task. Later calls do nothing. */
  end: () => void;
}

export interface ProgressNotification {
  channelName: string;
  title: string;
  text: string;
  completedCount: number;
  totalCount: number;
}

export interface BackgroundTaskRunner {
  /** True on Android, where a foreground service keeps JavaScript running. iOS suspends a silent app. */
  canRunIndefinitely: boolean;
  /** Delays suspension while no audio plays. iOS grants about 30 s, then calls `onExpire` and ends the task. */
  beginTask: (name: string, onExpire: () => void) => BackgroundTask;
  /** Starts or updates Android's download foreground service; `null` stops it. Does nothing on iOS. */
  setProgressNotification: (notification: ProgressNotification | null) => Promise<void>;
}

export interface DialogButton<Value> {
  value: Value;
  label: string;
  style: 'default' | 'cancel' | 'destructive';
}

export interface Dialog<Value> {
  title: string;
  message: string;
  /** At most three, which is Android's limit. */
  buttons: DialogButton<Value>[];
}

/** The operating system's dialogs, share sheet, links, display lock and haptics. */
export interface SystemUi {
  /** Resolves with the pressed button's value, or `null` when the dialog is dismissed. */
  showDialog: <Value>(dialog: Dialog<Value>) => Promise<Value | null>;
  shareText: (text: string) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  setDisplayKeptAwake: (isKeptAwake: boolean) => Promise<void>;
  playHaptic: (kind: 'selection' | 'impact') => void;
}

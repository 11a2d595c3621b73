import type { Dialog, SystemUi } from '../../app/src/adapters/system-ui';

export interface OpenDialog extends Dialog<unknown> {
  pressButton: (label: string) => void;
}

export interface FakeSystemUi extends SystemUi {
  openDialog: OpenDialog | null;
  sharedTexts: string[];
  openedUrls: string[];
  isDisplayKeptAwake: boolean;
}

export const APP_SETTINGS_URL = 'app-settings:';

export function createFakeSystemUi(): FakeSystemUi {
  const systemUi: FakeSystemUi = {
    openDialog: null,
    sharedTexts: [],
    openedUrls: [],
    isDisplayKeptAwake: false,
    showDialog: (dialog) =>
      new Promise((resolve) => {
        function pressButton(label: string): void {
          const button = dialog.buttons.find((candidate) => candidate.label === label);
          if (!button) {
            throw new Error(`The dialog "${dialog.title}" has no button with label "${label}"`);
          }
          systemUi.openDialog = null;
          resolve(button.value);
        }
        systemUi.openDialog = { ...dialog, pressButton };
      }),
    shareText(text) {
      systemUi.sharedTexts.push(text);
      return Promise.resolve();
    },
    openUrl(url) {
      systemUi.openedUrls.push(url);
      return Promise.resolve();
    },
    openAppSettings: () => systemUi.openUrl(APP_SETTINGS_URL),
    setDisplayKeptAwake(isKeptAwake) {
      systemUi.isDisplayKeptAwake = isKeptAwake;
      return Promise.resolve();
    },
    playHaptic: () => undefined,
  };
  return systemUi;
}

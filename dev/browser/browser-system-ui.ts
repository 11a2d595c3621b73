import type { Dialog, SystemUi } from '../../app/src/adapters/system-ui';

function showDialog<Value>({ title, message, buttons }: Dialog<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const dialog = document.body.appendChild(document.createElement('dialog'));
    const appendElement = (tagName: string, textContent: string) =>
      dialog.appendChild(Object.assign(document.createElement(tagName), { textContent }));

    function closeDialog(value: Value | null): void {
      dialog.remove();
      resolve(value);
    }

    appendElement('h2', title);
    appendElement('p', message);
    for (const { label, style, value } of buttons) {
      Object.assign(appendElement('button', label), { className: style, onclick: () => closeDialog(value) });
    }
    dialog.onclose = () => closeDialog(null);
    dialog.showModal();
  });
}

/** Shows in a dialog what a phone would hand to another app. */
async function showNotice(title: string, message: string): Promise<void> {
  await showDialog({ title, message, buttons: [{ value: null, label: 'OK', style: 'default' }] });
}

export const browserSystemUi: SystemUi = {
  showDialog,
  shareText: (text) => showNotice('Share', text),
  openUrl: (url) => showNotice('Open link', url),
  openAppSettings: () => showNotice('Open settings', 'A phone opens the system settings of the app.'),
  setDisplayKeptAwake: () => Promise.resolve(),
  playHaptic: () => undefined,
};

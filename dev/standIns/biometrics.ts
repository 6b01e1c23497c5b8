import type { Biometrics } from '@/platform';

function createButton(dialog: HTMLDialogElement, label: string): HTMLButtonElement {
  const button = document.createElement('button');
  button.textContent = label;
  button.style.cssText =
    'margin: 16px 6px 0; padding: 10px 20px; border: 1px solid; border-radius: 10px';
  button.onclick = () => dialog.close(label);
  return button;
}

/** A dialog stands in for the system prompt. */
export const browserBiometrics: Biometrics = {
  getEnrollment: async () => 'face',
  authenticate: ({ message }) =>
    new Promise((resolve) => {
      const dialog = document.createElement('dialog');
      dialog.setAttribute('aria-label', 'Biometric check');
      dialog.style.cssText =
        'margin: auto; padding: 20px; border: 0; border-radius: 16px; font: 16px sans-serif; text-align: center';
      dialog.append(
        message,
        document.createElement('br'),
        createButton(dialog, 'Refuse'),
        createButton(dialog, 'Accept'),
      );
      dialog.onclose = () => {
        dialog.remove();
        resolve(dialog.returnValue === 'Accept' ? 'authenticated' : 'cancelled');
      };
      document.body.append(dialog);
      dialog.showModal();
    }),
};

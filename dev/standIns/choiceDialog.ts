function createButton(dialog: HTMLDialogElement, label: string): HTMLButtonElement {
  const button = document.createElement('button');
  button.textContent = label;
  button.style.cssText =
    'margin: 16px 6px 0; padding: 10px 20px; border: 1px solid; border-radius: 10px';
  button.onclick = () => dialog.close(label);
  return button;
}

/** Resolves to the pressed one of `choices`, or to an empty string on Escape. */
export function showChoiceDialog(
  name: string,
  message: string,
  choices: string[],
): Promise<string> {
  return new Promise((resolve) => {
    const dialog = document.createElement('dialog');
    dialog.setAttribute('aria-label', name);
    dialog.style.cssText =
      'margin: auto; padding: 20px; border: 0; border-radius: 16px; font: 16px sans-serif; text-align: center';
    dialog.append(
      message,
      document.createElement('br'),
      ...choices.map((choice) => createButton(dialog, choice)),
    );
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
    document.body.append(dialog);
    dialog.showModal();
  });
}

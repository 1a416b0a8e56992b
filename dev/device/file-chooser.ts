interface FileChooserOptions {
  accept: string;
  multiple?: boolean;
  capture?: 'environment';
}

/** Opens the browser's file chooser. Cancelling resolves to an empty list. */
export async function chooseFiles(
  options: FileChooserOptions,
): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, ...options });
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  try {
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.showPicker();
    });
    return Array.from(input.files ?? []);
  } finally {
    input.remove();
  }
}

/** Opens the browser's file dialog; resolves to at most `limit` files, or none when cancelled. */
export function chooseFiles(acceptedTypes: string, limit: number): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.multiple = limit > 1;
    input.onchange = () => resolve(Array.from(input.files ?? []).slice(0, limit));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export async function chooseFile(acceptedTypes: string): Promise<File | null> {
  const [file] = await chooseFiles(acceptedTypes, 1);
  return file ?? null;
}

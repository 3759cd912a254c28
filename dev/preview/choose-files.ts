interface ComputerFile {
  name: string;
  bytes: Uint8Array;
}

function readFiles(files: FileList | null): Promise<ComputerFile[]> {
  return Promise.all(
    Array.from(files ?? [], async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

/** Opens the browser's file chooser. Resolves to an empty array if the user cancels. */
export function chooseFiles(ownerDocument: Document = document): Promise<ComputerFile[]> {
  return new Promise((resolve) => {
    const input = ownerDocument.createElement('input');
    input.type = 'file';
    input.multiple = true;
    input.addEventListener('change', () => resolve(readFiles(input.files)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export interface PickedDocument {
  name: string;
  /** Path of an app-private copy. The caller deletes it; the original stays with its provider. */
  copyPath: string;
}

export interface DocumentPicker {
  /** Opens the system picker. Resolves to an empty array if the user cancels. */
  pickDocuments(): Promise<PickedDocument[]>;
}

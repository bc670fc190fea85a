/** A file on this phone, in the shape that React Native's FormData uploads from disk. */
export interface LocalFile {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
}

declare global {
  // The DOM typings lack React Native's file parts.
  interface FormData {
    append(name: string, value: LocalFile): void;
  }
}

/** Adds `file` to a multipart body. The bytes are read natively when the request is sent. */
export async function appendFile(
  form: FormData,
  fieldName: string,
  file: LocalFile,
): Promise<void> {
  form.append(fieldName, file);
}

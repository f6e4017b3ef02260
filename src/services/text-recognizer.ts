/** A line of text with its box as fractions of the image, from a top-left origin. */
export interface RecognizedLine {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TextRecognizer {
  /** Reads an upright image in the `FileStore`. Lines are unordered, and there may be none. */
  recognise(imagePath: string): Promise<RecognizedLine[]>;
}

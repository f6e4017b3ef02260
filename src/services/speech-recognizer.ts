export interface SpeechRecognizer {
  transcribe?(filePath: string, language: string): Promise<string>;
}

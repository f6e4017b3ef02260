import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { SpeechSupport } from '@/services/speech-recognizer';

import { supportsOnDeviceSpeech } from '../../../modules/local-ai';

/** Android's recogniser calls Mandarin `cmn`, and the system calls it `zh`. */
function splitSubtags(tag: string): string[] {
  return tag
    .toLowerCase()
    .replace(/^cmn\b/, 'zh')
    .split(/[-_]/);
}

/** Returns the `tags` in the language of `language`, those that share its region or script first. */
function listMatchingTags(tags: readonly string[], language: string): string[] {
  const subtags = splitSubtags(language);
  const countSharedSubtags = (tag: string): number =>
    splitSubtags(tag).filter((subtag) => subtags.includes(subtag)).length;
  return tags
    .filter((tag) => splitSubtags(tag)[0] === subtags[0])
    .sort((first, second) => countSharedSubtags(second) - countSharedSubtags(first));
}

/** The library's `installedLocales` repeats all locales on iOS, so each one is checked. */
async function getIosSupport(language: string): Promise<SpeechSupport> {
  const tags = listMatchingTags((await recognizer.getSupportedLocales({})).locales, language);
  for (const tag of tags) {
    if (await supportsOnDeviceSpeech(tag)) return { status: 'installed', language: tag };
  }
  return { status: tags.length > 0 ? 'needsDictation' : 'unsupported', language };
}

async function getAndroidSupport(language: string): Promise<SpeechSupport> {
  if (!(await supportsOnDeviceSpeech(language))) return { status: 'unsupported', language };
  const { locales, installedLocales } = await recognizer.getSupportedLocales({});
  const [installedTag] = listMatchingTags(installedLocales, language);
  if (installedTag) return { status: 'installed', language: installedTag };
  const [downloadableTag] = listMatchingTags(locales, language);
  if (downloadableTag) return { status: 'downloadable', language: downloadableTag };
  return { status: 'unsupported', language };
}

/** A recogniser that cannot list its languages counts as unsupported, so audio is still recorded. */
export function getSpeechSupport(language = getLocales()[0].languageTag): Promise<SpeechSupport> {
  const support = Platform.OS === 'ios' ? getIosSupport(language) : getAndroidSupport(language);
  return support.catch(() => ({ status: 'unsupported', language }));
}

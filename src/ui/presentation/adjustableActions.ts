import { Platform } from 'react-native';

/**
 * TalkBack adjusts an element only when it declares these. VoiceOver adjusts it without them, and
 * would also read their untranslated names as custom actions.
 */
export const ADJUSTABLE_ACTIONS =
  Platform.OS === 'android' ? [{ name: 'increment' }, { name: 'decrement' }] : undefined;

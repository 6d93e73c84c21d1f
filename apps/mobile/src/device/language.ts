import { getLocales } from 'expo-localization';

export const prefersEnglish = () => getLocales()[0]?.languageCode === 'en';

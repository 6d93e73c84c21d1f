// Expo's locale module builds several Intl objects, which is slow at start-up.
export const prefersEnglish = () => /^en\b/i.test(navigator.language);

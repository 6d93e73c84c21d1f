/** The keyboard and autofill for each kind of thing that customers type about themselves. */
export const typing = {
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  email: { autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  code: { autoComplete: 'one-time-code', inputMode: 'numeric' },
  password: { autoComplete: 'current-password', secureTextEntry: true, autoCapitalize: 'none' },
  newPassword: { autoComplete: 'new-password', secureTextEntry: true, autoCapitalize: 'none' },
  postalCode: { autoComplete: 'postal-code', inputMode: 'numeric' },
} as const;

export const emailInputProps = {
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'username',
  autoCorrect: false,
} as const;

/** The screens of each flow that verifies an identifier by code. */
export const PURPOSE_PATHS = {
  signIn: { parent: '/welcome', identifier: '/sign-in', code: '/code' },
  addIdentifier: { parent: '/profile', identifier: '/account/identifier', code: '/account/code' },
} as const;

export type CodePurpose = keyof typeof PURPOSE_PATHS;

export type SignInMethod = 'email' | 'phone';

/** The destination of a sign-in code. `method` names the request field that holds `identifier`. */
export interface Recipient {
  method: SignInMethod;
  identifier: string;
}

/** Groups the digits of an Italian E.164 number; any other identifier is returned unchanged. */
export function formatIdentifier(identifier: string): string {
  return identifier.replace(/^(\+39)(\d{3})(\d{3})(\d+)$/, '$1\u00a0$2\u00a0$3\u00a0$4');
}

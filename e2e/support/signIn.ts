import { readSignInCode } from './accounts';

/** Returns six digits that differ from the active code of `identifier`. */
export async function generateWrongCode(identifier: string): Promise<string> {
  return (await readSignInCode(identifier)) === '482915' ? '482916' : '482915';
}

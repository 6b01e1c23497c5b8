/** The date of the text of D.Lgs. 385/1993 that the simulator's notes cite. */
export const STATUTE_DATE = '2026-12-29';

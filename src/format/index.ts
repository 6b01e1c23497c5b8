export { addDays, addMonths, getMonth, getYear } from './calendar';
export { getToday } from './dateFormatter';
export { createFormatter, type Formatter, getCurrentFormatter, useFormatter } from './formatter';
export { getInitials } from './initials';
export { MISSING_VALUE } from './missingValue';
export { convertToCents, convertToEuros } from './money';
export { MAX_FRACTION_DIGITS, type NumberKind, parseNumber } from './parseNumber';
export { useCurrentTime } from './useCurrentTime';

import type { ColorName } from '@/theme';

/** An SVG path on the 220 × 114 canvas of `SceneIllustration`, filled or else stroked. */
type Shape = { d: string; fill: ColorName } | { d: string; stroke: ColorName; strokeWidth: number };

function createCircle(x: number, y: number, radius: number, fill: ColorName): Shape {
  const arc = `a${radius} ${radius} 0 1 0`;
  return { d: `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`, fill };
}

function createLine(d: string, stroke: ColorName, strokeWidth = 4): Shape {
  return { d, stroke, strokeWidth };
}

const HOUSE: Shape[] = [
  { d: 'M66 110V50l38-27 38 27v60z', fill: 'accentFill' },
  { d: 'M92 110V90a12 12 0 0 1 24 0v20z', fill: 'onBrandWarning' },
  createLine('M88 59v5M104 59v5M120 59v5', 'white', 10),
];

/** The foreground of each scene, in painting order. */
export const SCENE_SHAPES = {
  favourites: [...HOUSE, { d: 'M146 54c-36-22-20-50 0-34 20-16 36 12 0 34z', fill: 'brandAmber' }],
  search: [
    ...HOUSE,
    createLine('M158 84l17 17', 'brandAmber', 8),
    createCircle(143, 69, 23, 'brandAmber'),
    createCircle(143, 69, 17, 'white'),
    createLine('M133 67a11 11 0 0 1 8-8', 'accentFill', 3),
  ],
  listing: [
    ...HOUSE,
    createLine('M160 108V70', 'outline'),
    {
      d: 'M137 50h46a5 5 0 0 1 5 5v22a5 5 0 0 1-5 5h-46a5 5 0 0 1-5-5V55a5 5 0 0 1 5-5z',
      fill: 'brandAmber',
    },
    createLine('M143 61h34M149 71h22', 'brandNavy'),
  ],
  map: [
    { d: 'M62 56l32-10 32 10 32-10v54l-32 10-32-10-32 10z', fill: 'accentFill' },
    { d: 'M94 46l32 10v54l-32-10z', fill: 'brandBlue' },
    createLine('M72 95c14-22 24 4 38-12s24 6 38-14', 'white', 3),
    { d: 'M110 68C84 40 90 14 110 14s26 26 0 54z', fill: 'brandAmber' },
    createCircle(110, 33, 7, 'white'),
  ],
  alerts: [
    createCircle(110, 96, 11, 'brandAmber'),
    createCircle(110, 20, 6, 'accentFill'),
    {
      d: 'M72 94c-5 0-6-5-3-9 7-8 10-16 10-32a31 31 0 0 1 62 0c0 16 3 24 10 32 3 4 2 9-3 9z',
      fill: 'accentFill',
    },
    createLine('M91 54a19 19 0 0 1 11-18', 'white'),
    createLine('M146 20a44 44 0 0 1 12 22M74 20a44 44 0 0 0-12 22', 'brandAmber'),
  ],
  chats: [
    {
      d: 'M68 16h56a14 14 0 0 1 14 14v22a14 14 0 0 1-14 14H82L64 80V65a14 14 0 0 1-10-13V30a14 14 0 0 1 14-14z',
      fill: 'accentFill',
    },
    createLine('M72 34h48M72 47h28', 'white', 5),
    {
      d: 'M118 54h38a12 12 0 0 1 12 12v14a12 12 0 0 1-8 11v13l-15-12h-27a12 12 0 0 1-12-12V66a12 12 0 0 1 12-12z',
      fill: 'brandAmber',
    },
    ...[124, 137, 150].map((x) => createCircle(x, 73, 3.5, 'brandNavy')),
  ],
  floorPlan: [
    { d: 'M62 24h96v86H62z', fill: 'accentFill' },
    createLine('M72 34h76v66H72zM112 34v20M112 72v28M112 78h12M138 78h10', 'white', 3),
    createLine('M52 30V14h16M168 30V14h-16', 'brandAmber'),
    createLine('M52 63h116', 'brandAmber', 3),
  ],
  vault: [
    {
      d: 'M76 26h68a10 10 0 0 1 10 10v74H66V36a10 10 0 0 1 10-10z',
      fill: 'accentFill',
    },
    { d: 'M76 36h68v64H76z', fill: 'brandBlue' },
    createLine('M76 50v7M76 79v7', 'white', 5),
    createLine('M96 54l28 28M124 54L96 82', 'white'),
    createCircle(110, 68, 12, 'brandAmber'),
    createCircle(110, 68, 4, 'brandNavy'),
  ],
  documents: [
    { d: 'M62 110V40a6 6 0 0 1 6-6h84a6 6 0 0 1 6 6v70z', fill: 'brandBlue' },
    { d: 'M80 80V19a5 5 0 0 1 5-5h50a5 5 0 0 1 5 5v61z', fill: 'onBrandWarning' },
    createLine('M92 29h36M92 41h22', 'brandAmber'),
    { d: 'M62 110l-6-48a6 6 0 0 1 6-7h96a6 6 0 0 1 6 7l-6 48z', fill: 'accentFill' },
    createCircle(110, 78, 7, 'white'),
    createLine('M110 82v10', 'white', 6),
  ],
  bills: [
    {
      d: 'M74 104V20a6 6 0 0 1 6-6h54a6 6 0 0 1 6 6v84l-11-7-11 7-11-7-11 7-11-7z',
      fill: 'accentFill',
    },
    createLine('M87 31h40M87 43h24', 'white'),
    createLine('M90 82V72M103 82V62M116 82V68', 'onBrandMuted', 7),
    createCircle(146, 88, 21, 'brandAmber'),
    createLine('M154 80a11 11 0 1 0 0 16M133 85h14M133 91h12', 'brandNavy', 3),
  ],
  renovation: [
    { d: 'M62 110V28h62v44a8 8 0 0 1-16 0v12a8 8 0 0 1-16 0v26z', fill: 'accentFill' },
    createLine('M146 28h12v24h-20v18', 'outline'),
    createLine('M98 28h42', 'brandAmber', 22),
    createLine('M138 74v26', 'brandAmber', 10),
  ],
  moderation: [
    { d: 'M110 10l42 14v30c0 25-17 42-42 52-25-10-42-27-42-52V24z', fill: 'accentFill' },
    { d: 'M110 10l42 14v30c0 25-17 42-42 52z', fill: 'brandBlue' },
    createLine('M92 57l13 13 24-27', 'brandAmber', 8),
  ],
  statement: [
    createLine('M78 104V78M100 104V62M122 104V70M144 104V46', 'accentFill', 13),
    createLine('M74 56l26-20 22 10 26-26', 'brandAmber'),
    createCircle(148, 20, 7, 'brandAmber'),
  ],
  transfers: [
    createCircle(110, 60, 27, 'brandAmber'),
    createLine('M120 50a14 14 0 1 0 0 20M94 56h18M94 64h15', 'brandNavy', 3.5),
    createLine('M69 50a42 42 0 0 1 77-13m2-14-1 15-15-2', 'accentFill', 6),
    createLine('M151 70a42 42 0 0 1-77 13m-2 14 1-15 15 2', 'accentFill', 6),
  ],
  moving: [
    { d: 'M54 98V44a6 6 0 0 1 6-6h62a6 6 0 0 1 6 6v54z', fill: 'accentFill' },
    { d: 'M131 98V56h19l16 20v22z', fill: 'brandAmber' },
    { d: 'M137 76V62h10l11 14z', fill: 'white' },
    createLine('M80 80V66a11 11 0 0 1 22 0v14', 'white', 5),
    ...[76, 146].flatMap((x) => [
      createCircle(x, 98, 11, 'outline'),
      createCircle(x, 98, 4, 'white'),
    ]),
  ],
  cleaning: [
    ...HOUSE,
    { d: 'M152 18q3 17 20 20-17 3-20 20-3-17-20-20 17-3 20-20z', fill: 'brandAmber' },
    { d: 'M62 16q2 9 11 11-9 2-11 11-2-9-11-11 9-2 11-11z', fill: 'brandAmber' },
  ],
  offline: [
    { d: 'M78 90a22 22 0 0 1-3-44 33 33 0 0 1 63-6 25 25 0 0 1 4 50z', fill: 'accentFill' },
    createLine('M90 62a6 6 0 0 0 12 0M116 62a6 6 0 0 0 12 0', 'white', 3.5),
    createLine('M148 18h10l-10 11h10M165 7h7l-7 8h7', 'brandAmber', 3),
  ],
} satisfies Record<string, Shape[]>;

export type SceneName = keyof typeof SCENE_SHAPES;

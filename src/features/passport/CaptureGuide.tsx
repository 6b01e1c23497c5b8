import type { ReactElement } from 'react';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import { colorsByScheme } from '@/theme';

import type { CaptureStep } from './documents';

// The guide is drawn on navy in both schemes.
const { accentFill, brandAmber, brandNavy, onBrandMuted, white } = colorsByScheme.light;

/** A head and shoulders in a 60 × 76 box. */
function Portrait({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Rect width={60} height={76} rx={7} fill={onBrandMuted} />
      <Ellipse cx={30} cy={30} rx={13} ry={15} fill={accentFill} />
      <Path d="M7 76c0-17 9-26 23-26s23 9 23 26z" fill={accentFill} />
    </G>
  );
}

function TextLines({ path, isDashed }: { path: string; isDashed?: boolean }): ReactElement {
  return (
    <Path
      d={path}
      stroke={brandNavy}
      strokeOpacity={0.25}
      strokeWidth={6}
      strokeDasharray={isDashed ? '2 9' : undefined}
    />
  );
}

const DOCUMENT_FRAME = (
  <>
    <Path
      d="M36 66V52q0-14 14-14h14M256 38h14q14 0 14 14v14M284 174v14q0 14-14 14h-14M64 202H50q-14 0-14-14v-14"
      stroke={brandAmber}
      strokeWidth={4}
    />
    <Rect x={52} y={54} width={216} height={132} rx={12} fill={white} />
  </>
);

const DRAWINGS = {
  front: (
    <>
      {DOCUMENT_FRAME}
      <Rect x={68} y={68} width={22} height={14} rx={3} fill={accentFill} />
      <Portrait transform="translate(68 94)" />
      <TextLines path="M102 75h110M146 104h96M146 123h66M146 142h84M146 161h44" />
    </>
  ),
  back: (
    <>
      {DOCUMENT_FRAME}
      <Rect x={216} y={70} width={36} height={28} rx={6} fill={brandAmber} />
      <TextLines path="M72 75h110M72 93h76M72 111h96" />
      <TextLines isDashed path="M72 140h180M72 154h180M72 168h180" />
    </>
  ),
  dataPage: (
    <>
      <Rect x={52} y={-20} width={216} height={72} rx={12} fill={white} fillOpacity={0.2} />
      {DOCUMENT_FRAME}
      <Portrait transform="translate(68 66)" />
      <TextLines path="M146 76h96M146 95h66M146 114h84M146 133h44" />
      <TextLines isDashed path="M72 157h180M72 171h180" />
    </>
  ),
  selfie: (
    <>
      <Path d="M76 240c4-38 38-54 84-54s80 16 84 54z" fill={accentFill} />
      <Rect x={143} y={150} width={34} height={50} rx={17} fill={onBrandMuted} />
      <Ellipse cx={160} cy={106} rx={48} ry={60} fill={white} />
      <Path d="M142 98v6M178 98v6M144 132q16 13 32 0" stroke={brandNavy} strokeWidth={5} />
      <Ellipse
        cx={160}
        cy={106}
        rx={70}
        ry={86}
        stroke={brandAmber}
        strokeWidth={4}
        strokeDasharray="10 11"
      />
    </>
  ),
};

/** Shows how to frame `subject`. The 4:3 drawing is centred in its parent. */
export function CaptureGuide({ subject }: Pick<CaptureStep, 'subject'>): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 320 240">
      <G fill="none" strokeLinecap="round">
        {DRAWINGS[subject]}
      </G>
    </Svg>
  );
}

import type { IdentityDocumentType } from '@/api';
import type { FileContent } from '@/platform';

type ImageKind = 'front' | 'back' | 'selfie';
export type Photos = Partial<Record<ImageKind, FileContent>>;

export interface CaptureStep {
  /** The multipart field name. */
  kind: ImageKind;
  /** Selects the guide and its texts. */
  subject: ImageKind | 'dataPage';
}

const SELFIE_STEP: CaptureStep = { kind: 'selfie', subject: 'selfie' };
const CARD_STEPS: CaptureStep[] = [
  { kind: 'front', subject: 'front' },
  { kind: 'back', subject: 'back' },
  SELFIE_STEP,
];

export const CAPTURE_STEPS: Record<IdentityDocumentType, CaptureStep[]> = {
  identity_card: CARD_STEPS,
  driving_licence: CARD_STEPS,
  passport: [{ kind: 'front', subject: 'dataPage' }, SELFIE_STEP],
};

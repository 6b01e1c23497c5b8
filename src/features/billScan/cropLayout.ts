import clamp from 'lodash/clamp';

import type { SourceBox } from '@/api';

/** The largest share of the frame's width and height that the box may fill. */
const MAX_BOX_SHARE = { width: 0.85, height: 0.5 };
/** The largest ratio of the photo's width to the frame's, which keeps nearby labels in view. */
const MAX_ZOOM = 2;

type Size = Record<'width' | 'height', number>;
type Rectangle = Size & Record<'left' | 'top', number>;

/** Centres `boxCenter`, a fraction of `photoLength`, as far as the photo still fills the frame. */
function computeOffset(boxCenter: number, photoLength: number, frameLength: number): number {
  if (photoLength <= frameLength) return (frameLength - photoLength) / 2;
  return clamp(frameLength / 2 - boxCenter * photoLength, frameLength - photoLength, 0);
}

/** Returns the photo and its `box` in the coordinates of `frame`, zoomed in on the box. */
export function computeCropLayout(
  box: SourceBox,
  aspectRatio: number,
  frame: Size,
): Record<'photo' | 'highlight', Rectangle> {
  const width = Math.min(
    frame.width * MAX_ZOOM,
    (frame.width * MAX_BOX_SHARE.width) / box.width,
    ((frame.height * MAX_BOX_SHARE.height) / box.height) * aspectRatio,
  );
  const height = width / aspectRatio;
  const left = computeOffset(box.left + box.width / 2, width, frame.width);
  const top = computeOffset(box.top + box.height / 2, height, frame.height);

  return {
    photo: { left, top, width, height },
    highlight: {
      left: left + box.left * width,
      top: top + box.top * height,
      width: box.width * width,
      height: box.height * height,
    },
  };
}

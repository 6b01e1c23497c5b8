import chunk from 'lodash/chunk';

import type { RoomScanner } from '@/platform';

import { showChoiceDialog } from './choiceDialog';

/** Alternating x and y coordinates, in metres. */
const SAMPLE_FLOORS: Record<string, number[]> = {
  Rectangle: [0, 0, 4, 0, 4, 3.5, 0, 3.5],
  'L shape': [0, 0, 7, 0, 7, 3, 4, 3, 4, 5, 0, 5],
  Trapezoid: [0, 0, 4, 0, 3, 2.4, 0, 2.4],
  'No floor': [],
};

export const browserRoomScanner: RoomScanner = {
  isSupported: () => true,
  async scanRoom() {
    const choices = [...Object.keys(SAMPLE_FLOORS), 'Fail', 'Deny', 'Cancel'];
    const choice = await showChoiceDialog('Room scan', 'Stand-in for the depth sensor', choices);
    if (choice === 'Fail') throw new Error('The stand-in room scan failed.');
    if (choice === 'Deny') return { status: 'denied' };
    const coordinates = SAMPLE_FLOORS[choice];
    if (!coordinates) return { status: 'cancelled' };
    const floor = chunk(coordinates, 2).map(([x = 0, y = 0]) => ({ x, y }));
    return { status: 'scanned', floors: [floor] };
  },
};

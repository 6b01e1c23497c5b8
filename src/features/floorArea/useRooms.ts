import { useState } from 'react';

import { useServices, type FloorPolygon } from '@/platform';

import { computeNetArea, selectUsableFloors } from './geometry';

export interface Room {
  /** Unique among the current rooms, and shown until the room has a `name`. */
  roomNumber: number;
  name: string;
  floors: FloorPolygon[];
  netAreaM2: number;
}

export type ScanError = 'denied' | 'noFloor' | 'failed';

export interface RoomList {
  rooms: Room[];
  isScanning: boolean;
  scanError: ScanError | null;
  /** Adds a room, or replaces the floors of `roomNumber`. An unsuccessful scan changes no room. */
  scanRoom: (roomNumber?: number) => Promise<void>;
  renameRoom: (roomNumber: number, name: string) => void;
  removeRoom: (roomNumber: number) => void;
}

export function useRooms(): RoomList {
  const { haptics, roomScanner } = useServices();
  const [rooms, setRooms] = useState<Room[]>([]);
  const [isScanning, setIsScanning] = useState(false);
  const [scanError, setScanError] = useState<ScanError | null>(null);

  function updateRoom(roomNumber: number, changes: Partial<Room>): void {
    setRooms((currentRooms) =>
      currentRooms.map((room) => (room.roomNumber === roomNumber ? { ...room, ...changes } : room)),
    );
  }

  function appendRoom(measurement: Pick<Room, 'floors' | 'netAreaM2'>): void {
    setRooms((currentRooms) => [
      ...currentRooms,
      { ...measurement, name: '', roomNumber: (currentRooms.at(-1)?.roomNumber ?? 0) + 1 },
    ]);
  }

  async function captureRoom(roomNumber?: number): Promise<ScanError | null> {
    const result = await roomScanner.scanRoom();
    if (result.status !== 'scanned') return result.status === 'denied' ? 'denied' : null;
    const floors = selectUsableFloors(result.floors);
    if (floors.length === 0) return 'noFloor';

    const measurement = { floors, netAreaM2: computeNetArea(floors) };
    if (roomNumber === undefined) appendRoom(measurement);
    else updateRoom(roomNumber, measurement);
    haptics.playSuccess();
    return null;
  }

  async function scanRoom(roomNumber?: number): Promise<void> {
    setScanError(null);
    setIsScanning(true);
    setScanError(await captureRoom(roomNumber).catch(() => 'failed' as const));
    setIsScanning(false);
  }

  return {
    rooms,
    isScanning,
    scanError,
    scanRoom,
    renameRoom: (roomNumber, name) => updateRoom(roomNumber, { name }),
    removeRoom: (roomNumber) =>
      setRooms((currentRooms) => currentRooms.filter((room) => room.roomNumber !== roomNumber)),
  };
}

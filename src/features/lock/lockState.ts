import inRange from 'lodash/inRange';
import type { AppStateStatus } from 'react-native';

const SYSTEM_SCREEN_GRACE_MS = 120_000;
/** Android's passcode screen reports success just before the app returns to the foreground. */
const AUTHENTICATION_GRACE_MS = 3000;

/** Tracked whether or not the lock is enabled; it takes effect only when it is. */
export interface LockState {
  appState: AppStateStatus;
  isLocked: boolean;
  /** A `due` prompt opens by itself once the app is in the foreground. */
  prompt: 'due' | 'open' | 'closed';
  openSystemScreenCount: number;
  /** The interval in which a return from the background needs no authentication. */
  gracePeriod: { startTime: number; durationMs: number } | null;
}

export type LockEvent =
  | { type: 'appStateChanged'; appState: AppStateStatus; time: number }
  | { type: 'promptClosed'; isAuthenticated: boolean; time: number }
  | { type: 'promptOpened' | 'systemScreenOpened' | 'systemScreenClosed' };

export function createLaunchState(appState: AppStateStatus): LockState {
  return { appState, isLocked: true, prompt: 'due', openSystemScreenCount: 0, gracePeriod: null };
}

export function isInForeground({ appState }: LockState): boolean {
  return appState !== 'inactive' && appState !== 'background';
}

function lockApp(state: LockState): LockState {
  // An open prompt can itself send the app to the background, and must not schedule another.
  const prompt = state.prompt === 'open' ? 'open' : 'due';
  return { ...state, isLocked: true, prompt, gracePeriod: null };
}

function enterBackground(state: LockState, time: number): LockState {
  if (state.isLocked || state.openSystemScreenCount === 0) return lockApp(state);
  const gracePeriod = state.gracePeriod ?? { startTime: time, durationMs: SYSTEM_SCREEN_GRACE_MS };
  return { ...state, gracePeriod };
}

function enterForeground(state: LockState, time: number): LockState {
  if (!state.gracePeriod) return state;
  const { startTime, durationMs } = state.gracePeriod;
  return inRange(time - startTime, durationMs) ? { ...state, gracePeriod: null } : lockApp(state);
}

function unlockApp(state: LockState, time: number): LockState {
  const gracePeriod =
    state.appState === 'background'
      ? { startTime: time, durationMs: AUTHENTICATION_GRACE_MS }
      : null;
  return { ...state, isLocked: false, prompt: 'closed', gracePeriod };
}

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'appStateChanged': {
      const nextState = { ...state, appState: event.appState };
      if (event.appState === 'background') return enterBackground(nextState, event.time);
      return event.appState === 'active' ? enterForeground(nextState, event.time) : nextState;
    }
    case 'promptOpened':
      return { ...state, prompt: 'open' };
    case 'promptClosed':
      return event.isAuthenticated ? unlockApp(state, event.time) : { ...state, prompt: 'closed' };
    case 'systemScreenOpened':
      return { ...state, openSystemScreenCount: state.openSystemScreenCount + 1 };
    case 'systemScreenClosed':
      return { ...state, openSystemScreenCount: state.openSystemScreenCount - 1 };
  }
}

import noop from 'lodash/noop';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useReducer,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import {
  ServicesContext,
  useServices,
  type BiometricEnrollment,
  type Biometrics,
} from '@/platform';

import { createLaunchState, isInForeground, reduceLockState, type LockState } from './lockState';
import { trackSystemScreens } from './systemScreens';
import { useLockSetting, type LockSetting } from './useLockSetting';

type AuthenticationResult = Awaited<ReturnType<Biometrics['authenticate']>>;

interface Lock extends LockSetting {
  state: LockState;
  /** Null until the phone has reported it. */
  enrollment: BiometricEnrollment | null;
  hasAuthenticationFailed: boolean;
  /** Shows the system prompt, and unlocks on success. */
  authenticateUser: (reason: 'unlock' | 'enable' | 'disable') => Promise<AuthenticationResult>;
}

const LockContext = createContext<Lock | null>(null);

export function useLock(): Lock {
  const lock = use(LockContext);
  if (!lock) throw new Error('useLock requires a LockProvider ancestor.');
  return lock;
}

/** Holds the lock's state, which `LockGate` enforces. It does not depend on the store. */
export function LockProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation(['lock', 'common']);
  const services = useServices();
  const { biometrics } = services;
  const setting = useLockSetting();
  const [state, dispatch] = useReducer(reduceLockState, AppState.currentState, createLaunchState);
  const [enrollment, setEnrollment] = useState<BiometricEnrollment | null>(null);
  const [hasAuthenticationFailed, setHasAuthenticationFailed] = useState(false);
  const trackedServices = useMemo(() => trackSystemScreens(services, dispatch), [services]);
  const isForeground = isInForeground(state);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      dispatch({ type: 'appStateChanged', appState, time: Date.now() }),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isForeground) biometrics.getEnrollment().then(setEnrollment, noop);
  }, [biometrics, isForeground]);

  const authenticateUser = useCallback<Lock['authenticateUser']>(
    async (reason) => {
      dispatch({ type: 'promptOpened' });
      setHasAuthenticationFailed(false);
      const result = await biometrics.authenticate({
        message: t(`prompt.${reason}`),
        cancelLabel: t('common:cancel'),
      });
      setHasAuthenticationFailed(result === 'failed');
      dispatch({
        type: 'promptClosed',
        isAuthenticated: result === 'authenticated',
        time: Date.now(),
      });
      return result;
    },
    [biometrics, t],
  );

  return (
    <LockContext
      value={{ ...setting, state, enrollment, hasAuthenticationFailed, authenticateUser }}
    >
      <ServicesContext value={trackedServices}>{children}</ServicesContext>
    </LockContext>
  );
}

import { useRef, useState } from 'react';
import { isPin } from '../domain/credentials';
import { SensorChanged, type SensorPrompt } from '../services/DeviceServices';
import { confirmFace, confirmPin } from '../usecases/session/confirmOwner';
import type { Proof } from '../usecases/session/Session';
import { useSession } from './useSession';

type Problem =
  'pinLength' | 'wrongPin' | 'faceFailed' | 'sensorChanged' | 'checkFailed';

/** Checks a PIN or a face, one at a time, so that a double tap cannot use two attempts. */
export function useOwnerCheck(onConfirmed: (proof: Proof) => unknown) {
  const session = useSession();
  const [pin, setPin] = useState('');
  const [problem, setProblem] = useState<Problem>();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(check: () => Promise<Proof | undefined>, no: Problem) {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setProblem(undefined);
    try {
      const proof = await check();
      setPin('');
      if (proof) {
        await onConfirmed(proof);
      } else {
        setProblem(no);
      }
    } catch (error) {
      setProblem(
        error instanceof SensorChanged ? 'sensorChanged' : 'checkFailed',
      );
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return {
    pin,
    problem,
    busy,
    type(digits: string) {
      setPin(digits);
      setProblem(undefined);
    },
    checkPin: () =>
      isPin(pin)
        ? run(() => confirmPin(session, pin), 'wrongPin')
        : setProblem('pinLength'),
    checkFace: (prompt: SensorPrompt) =>
      run(() => confirmFace(session, prompt), 'faceFailed'),
  };
}

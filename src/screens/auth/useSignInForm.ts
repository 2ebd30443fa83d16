import { useState } from 'react';
import { useSession, useSessionState } from '../../hooks/useSession';
import {
  signIn,
  type Credentials,
  type SignInProblem,
} from '../../usecases/session/signIn';

export function useSignInForm() {
  const session = useSession();
  const owner = useSessionState('owner');
  const server = useSessionState('server');
  const unsent = useSessionState('unsent');
  const [values, setValues] = useState<Credentials>({
    email: owner?.email ?? '',
    password: '',
    server,
  });
  const [problem, setProblem] = useState<SignInProblem | 'blank'>();
  const [step, setStep] = useState<'typing' | 'asking' | 'sending'>('typing');

  async function send() {
    setStep('sending');
    setProblem(await signIn(session, values));
    setStep('typing');
  }

  function submit() {
    if (step !== 'typing') {
      return;
    }
    const email = values.email.trim().toLowerCase();
    const complete = email !== '' && values.password !== '';
    setProblem(complete ? undefined : 'blank');
    const same =
      email === owner?.email.toLowerCase() && values.server === server;
    if (complete && unsent > 0 && !same) {
      setStep('asking');
    } else if (complete) {
      void send();
    }
  }

  return {
    values,
    problem,
    step,
    submit,
    send,
    cancel: () => setStep('typing'),
    bind: (name: keyof Credentials) => ({
      value: values[name],
      onChangeText: (text: string) =>
        setValues(old => ({ ...old, [name]: text })),
    }),
  };
}

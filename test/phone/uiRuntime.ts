import { createContext, runInContext } from 'node:vm';

interface Worklet {
  __initData: { code: string };
  __closure?: unknown;
}

const context = createContext({});

/** What crosses by reference on a phone: Skia's objects, and the libraries' own worklets. */
export const shared = new WeakSet<object>();

/** The functions of the app's thread that copies stand for. Only `scheduleOnRN` may call them. */
export const remote = new WeakMap<object, (...args: unknown[]) => unknown>();

function functionOnUi(original: (...args: unknown[]) => unknown) {
  const { __initData, __closure } = original as Partial<Worklet>;
  if (__initData) {
    const compiled = runInContext(__initData.code, context);
    return compiled.bind({ __closure: copy(__closure), _recur: compiled });
  }
  const refusal = () => {
    throw new Error(`${original.name} is not a worklet`);
  };
  remote.set(refusal, original);
  return refusal;
}

function copy(value: unknown): unknown {
  if (
    Object(value) !== value ||
    shared.has(value as object) ||
    '_isReanimatedSharedValue' in (value as object)
  ) {
    return value;
  }
  if (typeof value === 'function') {
    return functionOnUi(value as () => unknown);
  }
  if (Array.isArray(value)) {
    return Object.freeze(value.map(copy));
  }
  if (Object.getPrototypeOf(value) !== Object.prototype) {
    throw new Error(`A ${value!.constructor.name} cannot be sent to a worklet`);
  }
  const fields = Object.entries(value as object);
  return Object.freeze(
    Object.fromEntries(fields.map(([name, field]) => [name, copy(field)])),
  );
}

/**
 * A value as a phone's UI thread gets it. Jest and browsers call a worklet in place; here only its
 * compiled text runs, in a bare context, with frozen copies of what it captured.
 */
export const onUi = <T>(value: T): T => copy(value) as T;

import { call, type SagaGenerator } from 'typed-redux-saga';

type DeviceResult<Value> = { ok: true; value: Value } | { ok: false };

/** Calls a device service. A rejection becomes a result, since an uncaught one ends every saga. */
export function* callDevice<Value>(
  operationName: string,
  operation: () => Promise<Value>
): SagaGenerator<DeviceResult<Value>> {
  try {
    return { ok: true, value: (yield* call(operation)) as Value };
  } catch (error) {
    console.warn(`${operationName} failed`, error);
    return { ok: false };
  }
}

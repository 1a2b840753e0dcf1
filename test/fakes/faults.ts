/** Longer than every timeout of the app. */
export const LATE_DELAY_MS = 90_000;

export const hangForever = () => new Promise(() => {});

const waitForDelay = (delayMs: number) => new Promise(resolve => setTimeout(resolve, delayMs));

function takeFirstHalf(batch: string[] | Record<string, string>) {
  return Array.isArray(batch)
    ? batch.slice(0, batch.length / 2)
    : Object.fromEntries(takeFirstHalf(Object.entries(batch)));
}

/** Each fault runs in place of `call(...parameters)`. */
export const FAULTS = {
  rejects: () => Promise.reject(new Error('Injected fault')),
  'rejects halfway through a batch': async (call, [batch]) => {
    if (typeof batch === 'object') {
      await call(takeFirstHalf(batch));
    }
    throw new Error('Injected fault');
  },
  hangs: hangForever,
  'takes effect, then hangs': (call, parameters) => call(...parameters).then(hangForever),
  'takes effect late': (call, parameters, delayMs) =>
    waitForDelay(delayMs).then(() => call(...parameters)),
  'answers late': (call, parameters, delayMs) =>
    call(...parameters).finally(() => waitForDelay(delayMs)),
};

type FaultName = keyof typeof FAULTS;

/**
 * Applies a fault to one call: the one at `callIndex` among the next calls of all `methods`.
 * `delayMs` is the delay of a late fault.
 */
export function injectFault(
  methods: jest.Mock[],
  faultName: FaultName,
  { callIndex = 0, delayMs = LATE_DELAY_MS } = {},
) {
  const implementations = new Map(methods.map(method => [method, method.getMockImplementation()]));
  let callCount = 0;

  function removeFault() {
    implementations.forEach((call, method) => method.mockImplementation(call));
  }

  implementations.forEach((call, method) =>
    method.mockImplementation((...parameters) => {
      callCount += 1;
      if (callCount <= callIndex) {
        return call(...parameters);
      }
      removeFault();
      return FAULTS[faultName](call, parameters, delayMs);
    }),
  );
  return { wasTriggered: () => callCount > callIndex, removeFault };
}

import {createFakeKeyValueStore} from '../../dev/fakeKeyValueStore';

const rejectCall = () => Promise.reject(new Error('Disk I/O error'));

// No code that awaits this promise runs again, as after the end of the process.
const suspendForever = () => new Promise(() => {});

// Each fault replaces one storage call, which it can make through runCall.
const FAULTS = {
  none: runCall => runCall(),
  rejection: rejectCall,
  rejectionAfterCommit: runCall => runCall().then(rejectCall),
  crash: suspendForever,
  crashAfterCommit: runCall => runCall().then(suspendForever),
};

export const createFaultyStorage = () => {
  const {getEntries, ...methods} = createFakeKeyValueStore();
  let faultNames = [];
  let callCount = 0;

  const wrapMethod =
    method =>
    (...args) => {
      const applyFault = FAULTS[faultNames[callCount] ?? 'none'];
      callCount += 1;
      return applyFault(() => method(...args));
    };

  return {
    ...Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [
        name,
        wrapMethod(method),
      ]),
    ),
    getEntries,
    getCallCount: () => callCount,
    // Restarts the call count. names has the fault of each following call.
    setFaults: names => {
      faultNames = names;
      callCount = 0;
    },
  };
};

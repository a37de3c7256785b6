import {TRANSFER_STATUS} from './transferStatus';

// message goes to the log, so it must hold no name or note. userMessage is
// shown on screen.
export class TransferError extends Error {
  constructor(message, userMessage) {
    super(message);
    this.userMessage = userMessage;
  }
}

export const createShareResult = isShared => ({
  status: isShared ? TRANSFER_STATUS.completed : TRANSFER_STATUS.cancelled,
});

export const createFailureResult = (error, defaultMessage) => ({
  status: TRANSFER_STATUS.failed,
  message: error instanceof TransferError ? error.userMessage : defaultMessage,
});

export type UploadsParams = { WaitingToSend: undefined };

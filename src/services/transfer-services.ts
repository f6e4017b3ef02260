export interface TransferServices {}

export interface ScanServices {}

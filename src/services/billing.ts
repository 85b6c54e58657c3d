export interface Billing {
  getStatus(): Promise<unknown>;
  purchase(): Promise<unknown>;
  restore(): Promise<unknown>;
}

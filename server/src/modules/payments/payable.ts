import type { Tx } from '../../platform/runtime';
import type { Charge } from '../../ports/paystack';
import type { PaymentRow } from './tables';

/** How one kind of purchase takes news of its payment. Each locks its own row before the payment. */
export interface Payable {
  /** Calls `recordCharge`, then serves the purchase or refunds it. */
  receive(tx: Tx, payment: PaymentRow, charge: Charge): Promise<void>;
  /** Calls `closePayment`, then lets go of whatever was held for it. */
  expire(tx: Tx, payment: PaymentRow): Promise<void>;
}

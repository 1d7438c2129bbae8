export function getBusinessPath(qrSlug: string): string {
  return `/b/${qrSlug}`;
}

/** The page that a branch's QR code opens. Printed codes depend on this format. */
export function getBranchPath(qrSlug: string, branchId: string): string {
  return `${getBusinessPath(qrSlug)}/${branchId}`;
}

/** Redirects to the payment's Paystack checkout, or to its receipt once it is paid or closed. */
export function getPayPath(reference: string): string {
  return `/pay/${reference}`;
}

export function getReceiptPath(reference: string): string {
  return `/receipts/${reference}`;
}

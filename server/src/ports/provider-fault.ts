/** Matches sign-in codes, account numbers and phone numbers. */
const SENSITIVE_NUMBER_PATTERN = /\b\d{6,}\b/g;

/** An outside service gave no clear answer, so whatever was asked may or may not have happened. */
export class ProviderFault extends Error {
  constructor(
    readonly provider: string,
    readonly detail: string,
  ) {
    // `message` is logged, and a provider's `detail` may quote the request.
    super(`${provider}: ${detail.replace(SENSITIVE_NUMBER_PATTERN, '[redacted]')}`);
  }
}

/** An outside service clearly said no, so nothing happened. */
export class ProviderRefusal extends ProviderFault {}

export function faultOf(provider: string, cause: unknown): ProviderFault {
  return new ProviderFault(provider, cause instanceof Error ? cause.message : String(cause));
}

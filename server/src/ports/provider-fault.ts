/** An outside service gave no clear answer, so whatever was asked may or may not have happened. */
export class ProviderFault extends Error {
  constructor(
    readonly provider: string,
    readonly detail: string,
  ) {
    super(`${provider}: ${detail}`);
  }
}

/** An outside service clearly said no, so nothing happened. */
export class ProviderRefusal extends ProviderFault {}

export function faultOf(provider: string, cause: unknown): ProviderFault {
  return new ProviderFault(provider, cause instanceof Error ? cause.message : String(cause));
}

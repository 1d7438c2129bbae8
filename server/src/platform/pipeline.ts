import { noop } from 'es-toolkit';
import type pg from 'pg';

import { executeStatement, type StatementResult } from './statements';

/**
 * One transaction on a client in pg's pipeline mode. Statements run in the order of the calls, and
 * those sent in one tick share a round trip. After a statement fails, all later ones and the commit
 * reject with its error.
 */
export class TransactionPipeline {
  readonly #client: pg.PoolClient;
  readonly #begun: Promise<unknown>;
  readonly #enqueued: Promise<unknown>[] = [];
  #isBegun = false;
  #mustAwaitBegin = false;
  #isEnded = false;
  #firstError: unknown;

  constructor(client: pg.PoolClient) {
    this.#client = client;
    this.#begun = this.#send('begin', []).then(() => (this.#isBegun = true));
    this.#begun.catch(noop);
  }

  /** Sends a statement and returns its result. */
  async execute(text: string, values: unknown[]): Promise<StatementResult> {
    this.#assertNotEnded();
    // A write sent behind a failed `begin` would commit on its own. Later statements also wait, to
    // keep their order.
    this.#mustAwaitBegin ||= !this.#isBegun && !text.startsWith('select');
    if (this.#mustAwaitBegin) await this.#begun;
    return this.#send(text, values);
  }

  /** Sends a statement without waiting for it. `onResult` runs before `commit` resolves, and must not throw. */
  enqueue(text: string, values: unknown[], onResult?: (result: StatementResult) => void): void {
    this.#assertNotEnded();
    const result = this.execute(text, values).then(onResult);
    // `commit` reports the failure.
    result.catch(noop);
    this.#enqueued.push(result);
  }

  /** PostgreSQL answers a commit after a failed statement with a rollback, not with an error. */
  async commit(): Promise<void> {
    this.enqueue('commit', []);
    this.#isEnded = true;
    await Promise.all(this.#enqueued);
    if (this.#firstError) throw this.#firstError;
  }

  async rollback(): Promise<void> {
    this.#isEnded = true;
    // Waiting writes must reach the server first, or they would run outside the transaction.
    await this.#begun.catch(noop);
    await this.#send('rollback', []);
  }

  #assertNotEnded(): void {
    if (this.#isEnded) throw new Error('The transaction has already ended.');
  }

  async #send(text: string, values: unknown[]): Promise<StatementResult> {
    const { stream } = this.#client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    try {
      return await executeStatement(this.#client, text, values);
    } catch (error) {
      this.#firstError ??= error;
      throw this.#firstError;
    }
  }
}

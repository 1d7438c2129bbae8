import { noop } from 'es-toolkit';
import type pg from 'pg';

import { executeCommand, executeStatement, type StatementResult } from './statements';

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
    this.#begun = this.#send(() => executeCommand(client, 'begin')).then(
      () => (this.#isBegun = true),
    );
    this.#begun.catch(noop);
  }

  /** Sends a statement and returns its result. It throws if the transaction has ended. */
  execute(text: string, values: unknown[]): Promise<StatementResult> {
    // A write sent behind a failed `begin` would commit on its own.
    this.#mustAwaitBegin ||= !this.#isBegun && !text.startsWith('select');
    return this.#sendInOrder(() => executeStatement(this.#client, text, values));
  }

  /** Sends a statement without waiting for it. `onResult` runs before `commit` resolves, and must not throw. */
  enqueue(text: string, values: unknown[], onResult?: (result: StatementResult) => void): void {
    const result = this.execute(text, values).then(onResult);
    // `commit` reports the failure.
    result.catch(noop);
    this.#enqueued.push(result);
  }

  /** PostgreSQL answers a commit after a failed statement with a rollback, not with an error. */
  async commit(): Promise<void> {
    const committed = this.#sendInOrder(() => executeCommand(this.#client, 'commit'));
    this.#isEnded = true;
    await Promise.all([...this.#enqueued, committed]);
    if (this.#firstError) throw this.#firstError;
  }

  async rollback(): Promise<void> {
    this.#isEnded = true;
    // Waiting writes must reach the server first, or they would run outside the transaction.
    await this.#begun.catch(noop);
    await executeCommand(this.#client, 'rollback');
  }

  /** Once one statement has waited for `begin`, all later ones do, so that none overtakes it. */
  #sendInOrder<Result>(runQuery: () => Promise<Result>): Promise<Result> {
    if (this.#isEnded) throw new Error('The transaction has already ended.');
    return this.#mustAwaitBegin
      ? this.#begun.then(() => this.#send(runQuery))
      : this.#send(runQuery);
  }

  #send<Result>(runQuery: () => Promise<Result>): Promise<Result> {
    const { stream } = this.#client.connection;
    if (stream.writableCorked === 0) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    return runQuery().catch((error: unknown) => {
      this.#firstError ??= error;
      throw this.#firstError;
    });
  }
}

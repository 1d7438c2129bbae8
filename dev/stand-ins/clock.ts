import { MINUTE_MS, type Moment } from '@rumfa/contract/core/lagos-time';

/** A clock that can be moved. It keeps ticking from wherever it is put, unless it is frozen. */
export class MovableClock {
  offsetMs = 0;
  #source = (): number => Date.now();

  now(): Date {
    return new Date(this.#source() + this.offsetMs);
  }

  set(moment: Moment): void {
    this.offsetMs = new Date(moment).getTime() - this.#source();
  }

  advance(minutes: number): void {
    this.offsetMs += minutes * MINUTE_MS;
  }

  freezeAt(moment: Moment): void {
    this.#source = () => 0;
    this.set(moment);
  }
}

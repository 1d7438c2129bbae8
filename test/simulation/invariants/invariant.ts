import type { World } from '../world';

/** Each key is a sentence that must be true, and its function throws when it is not. */
export type Invariants = Record<string, (world: World) => void | Promise<void>>;

export async function checkInvariants(world: World, invariants: Invariants): Promise<void> {
  for (const [name, checkInvariant] of Object.entries(invariants)) {
    try {
      await checkInvariant(world);
    } catch (error) {
      throw new Error(`Invariant violated: ${name}`, { cause: error });
    }
  }
}
